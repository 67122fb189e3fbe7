import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../api/errors';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useLasting } from '../../hooks/useLasting';
import { isLinked } from '../../stores/connectionStore';
import { isFor, itemsFor, type OutboxItem } from '../../stores/outboxStore';
import { showToast, useConfirm } from '../common';
import { Quote } from './Quote';
import { UrgentStrip } from './UrgentStrip';

type UnsentAlert = OutboxItem<'sendMessage'> | OutboxItem<'startRollCall'>;

function Queued({ item, others }: { item: UnsentAlert; others: number }) {
  const { t } = useTranslation();
  const { outbox } = useClient();
  const confirm = useConfirm();
  const kind = t(
    isFor(item, 'startRollCall')
      ? 'alerts.kind.roll_call'
      : 'alerts.kind.critical',
  );

  const withdraw = () =>
    confirm({
      icon: 'undo',
      tone: 'warning',
      title: t('alerts.queued.withdrawTitle'),
      detail: <Quote text={item.payload.text || t('alerts.rollCall.words')} />,
      confirmLabel: t('alerts.queued.withdraw'),
      cancelLabel: t('alerts.queued.keep'),
      async action() {
        // The link may have come back while the question was open.
        const neverLeft = outbox.items.some(
          ({ clientId, tried }) => clientId === item.clientId && !tried,
        );
        await outbox.remove(item.clientId);
        showToast(
          t(
            neverLeft ? 'alerts.queued.neverLeft' : 'alerts.queued.mayHaveLeft',
          ),
          neverLeft ? 'success' : 'warning',
        );
      },
    });

  return (
    <UrgentStrip
      tone="warning"
      icon="schedule"
      overline={
        others ? t('alerts.queued.several', { kind, count: others }) : kind
      }
      title={t('alerts.queued.title')}
      action={{ label: t('alerts.queued.withdraw'), onPress: withdraw }}
    />
  );
}

/** Tells an admin of their newest critical alert or roll call that has not got through. */
export function UnsentAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useStoreOf('outbox', state => state.items);
  const linked = useStoreOf('connection', isLinked);
  const critical = itemsFor(items, 'sendMessage').filter(
    ({ payload }) => payload.critical,
  );
  const failed = critical.find(({ state }) => state === 'failed');
  const queued = [...itemsFor(items, 'startRollCall'), ...critical].filter(
    ({ state }) => state !== 'failed',
  );
  const newest = queued.at(-1);
  const overdue = useLasting(newest !== undefined) || !linked;

  return (
    <>
      {newest && overdue && <Queued item={newest} others={queued.length - 1} />}
      {failed && (
        <UrgentStrip
          tone="danger"
          icon="error"
          overline={t('alerts.queued.failed')}
          title={errorText(failed.failure)}
          action={{
            label: t('alerts.queued.view'),
            onPress: () =>
              navigation.navigate('Conversation', {
                conversationId: failed.payload.conversationId,
              }),
          }}
        />
      )}
    </>
  );
}
