import type { ConversationInfo } from '@turnout/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAgencies,
  useDuties,
  useMembers,
  useOrgLoaded,
  useOwnId,
} from '../../hooks/useOrg';
import { Banner, showToast, useConfirm, type Question } from '../common';
import { alertLooks } from './alertWords';
import { Quote } from './Quote';
import { reachOf } from './reach';

interface Draft extends Pick<Question, 'action'> {
  kind: 'broadcast' | 'critical' | 'roll_call';
  text: string;
}

export const draftStyles = {
  ...alertLooks,
  broadcast: { icon: 'campaign', tone: 'primary' },
} as const;

/** The audience of a broadcast, alert or roll call. It defaults to that of `conversation`. */
export function useAudience(
  conversation: ConversationInfo | undefined,
  onDutyOnly: boolean,
) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const ownId = useOwnId();
  const members = useMembers();
  const duties = useDuties();
  const agencies = useAgencies();
  const isOrgLoaded = useOrgLoaded();
  const [agencyIds, setAgencyIds] = useState(conversation?.agencyIds ?? []);
  const group = conversation?.type === 'group' ? conversation : undefined;

  // A count from a partial directory would be wrong, and an alert must not wait for the rest.
  const reach = useMemo(
    () =>
      isOrgLoaded
        ? reachOf({ members, duties }, ownId, { group, agencyIds, onDutyOnly })
        : null,
    [isOrgLoaded, members, duties, ownId, group, agencyIds, onDutyOnly],
  );
  const emptyAudienceError = t(
    onDutyOnly ? 'alerts.audience.nobodyOnDuty' : 'alerts.audience.nobody',
  );
  const error = reach?.recipients === 0 ? emptyAudienceError : undefined;

  /** Runs `action` once the user has confirmed the draft and its recipient count. */
  function confirmDraft({ kind, text, action }: Draft) {
    if (error) {
      showToast(error, 'danger');
      return;
    }
    const agencyNames = agencyIds.flatMap(id => agencies[id]?.name ?? []);
    void confirm({
      ...draftStyles[kind],
      title: reach
        ? t(`alerts.confirm.${kind}`, { count: reach.recipients })
        : t(`alerts.confirm.uncounted.${kind}`),
      body:
        group?.title ??
        (agencyNames.join(', ') || t('alerts.audience.everyone')),
      detail: (
        <>
          <Quote text={text} />
          {!!reach?.guestsLeftOut && (
            <Banner
              tone="warning"
              icon="person-off"
              title={t('alerts.audience.guestsLeftOut', {
                count: reach.guestsLeftOut,
              })}
              body={t('alerts.audience.guestsHint')}
            />
          )}
        </>
      ),
      confirmLabel: t('alerts.confirm.send'),
      action,
    });
  }

  return {
    group,
    agencyIds,
    setAgencyIds,
    onDutyOnly,
    reach,
    error,
    confirmDraft,
  };
}
