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
import { showToast, useConfirm, type Question } from '../common';
import { Quote } from './Quote';
import { reachOf } from './reach';

type Sending = Pick<Question, 'icon' | 'tone' | 'action'> & { text: string };

/** The audience of a broadcast, alert or roll call, starting from the conversation that it was begun in. */
export function useAudience(
  from: ConversationInfo | undefined,
  onDutyOnly: boolean,
) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const ownId = useOwnId();
  const members = useMembers();
  const duties = useDuties();
  const agencies = useAgencies();
  const loaded = useOrgLoaded();
  const [agencyIds, setAgencyIds] = useState(from?.agencyIds ?? []);
  const group = from?.type === 'group' ? from : undefined;

  // A count from part of the directory would be untrue, and an alert must not wait for the rest.
  const reach = useMemo(
    () =>
      loaded
        ? reachOf({ members, duties }, ownId, { group, agencyIds, onDutyOnly })
        : null,
    [loaded, members, duties, ownId, group, agencyIds, onDutyOnly],
  );
  const refusal =
    reach?.recipients === 0
      ? t(
          onDutyOnly
            ? 'alerts.audience.nobodyOnDuty'
            : 'alerts.audience.nobody',
        )
      : undefined;

  function confirmSending({ text, ...question }: Sending) {
    if (refusal) {
      return showToast(refusal, 'danger');
    }
    const name =
      group?.title ??
      (agencyIds.flatMap(id => agencies[id]?.name ?? []).join(', ') ||
        t('alerts.audience.everyone'));
    confirm({
      ...question,
      title: reach
        ? t('alerts.audience.confirm', { count: reach.recipients })
        : t('alerts.audience.confirmUncounted'),
      body: reach?.guestsLeftOut
        ? t('alerts.audience.guestsLeftOut', {
            name,
            count: reach.guestsLeftOut,
          })
        : name,
      detail: <Quote text={text} />,
      confirmLabel: t('alerts.compose.confirm'),
    });
  }

  return {
    group,
    agencyIds,
    setAgencyIds,
    onDutyOnly,
    reach,
    refusal,
    confirmSending,
  };
}
