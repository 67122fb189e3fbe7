import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/common';
import { itemsFor } from '../stores/outboxStore';
import { useClient } from './useClient';

const awaitedByOthers = [
  'sendMessage',
  'acknowledge',
  'raiseMayday',
  'startRollCall',
] as const;

/** Signing out and deleting the account, each after asking. */
export function useAccountExits() {
  const { t } = useTranslation();
  const { session, stores } = useClient();
  const confirm = useConfirm();

  function signOut() {
    const { items } = stores.outbox.getState();
    const count = awaitedByOthers.flatMap(route =>
      itemsFor(items, route),
    ).length;
    return confirm({
      icon: 'logout',
      title: t('settings.signOut.title'),
      body: t('settings.signOut.body'),
      ...(count > 0 && {
        tone: 'danger',
        title: t('settings.signOut.unsent', { count }),
        body: t('settings.signOut.unsentBody'),
      }),
      confirmLabel: t('settings.signOut.label'),
      action: () => session.signOut(),
    });
  }

  const deleteAccount = () =>
    confirm({
      icon: 'delete-forever',
      tone: 'danger',
      title: t('settings.deleteAccount.title'),
      body: t('settings.deleteAccount.body'),
      confirmLabel: t('common.delete'),
      action: () => session.deleteAccount(),
    });

  return { signOut, deleteAccount };
}
