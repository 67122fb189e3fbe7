import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { showError, useConfirm } from '../common';
import { AgencyPrompt } from '../join/AgencyPrompt';

/** Shows the session's pending notice once, when the app is in the foreground. */
export function SessionNotices() {
  const { t } = useTranslation();
  const { stores } = useClient();
  const confirm = useConfirm();
  const notice = useStoreOf('session', state => state.notice);
  const isForeground = useStoreOf('connection', state => state.active);
  const clearNotice = useCallback(
    () => stores.session.setState({ notice: null }),
    [stores],
  );

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    if (notice?.kind === 'refused') {
      clearNotice();
      showError(notice.error);
    } else if (notice?.kind === 'removed') {
      clearNotice();
      confirm({
        icon: 'person-off',
        tone: 'warning',
        title: t('settings.organizations.removed', { name: notice.orgName }),
        body:
          notice.unsentCount > 0
            ? t('settings.organizations.removedUnsent', {
                count: notice.unsentCount,
              })
            : t('settings.organizations.removedBody'),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    }
  }, [clearNotice, confirm, isForeground, notice, t]);

  return notice?.kind === 'joined' && <AgencyPrompt onClose={clearNotice} />;
}
