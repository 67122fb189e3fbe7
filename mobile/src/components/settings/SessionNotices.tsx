import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { showError, useConfirm } from '../common';

/** Tells the user, once, of something that happened away from the screen. */
export function SessionNotices() {
  const { t } = useTranslation();
  const { stores } = useClient();
  const confirm = useConfirm();
  const notice = useStoreOf('session', state => state.notice);
  const inFront = useStoreOf('connection', state => state.active);

  useEffect(() => {
    if (!notice || !inFront) {
      return;
    }
    stores.session.setState({ notice: null });
    if (notice.kind === 'refused') {
      showError(notice.error);
    } else if (notice.kind === 'removed') {
      confirm({
        icon: 'person-off',
        tone: 'warning',
        title: t('settings.organizations.removed', { name: notice.orgName }),
        body: t('settings.organizations.removedBody'),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    }
  }, [confirm, inFront, notice, stores, t]);

  return null;
}
