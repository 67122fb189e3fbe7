import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { formatBytes } from '../../utils/bytes';
import {
  AppText,
  ProgressBar,
  QueryState,
  Section,
  SectionBody,
} from '../common';

const nearlyFull = 0.9;

export function StorageUse() {
  const { t } = useTranslation();
  const { api } = useClient();
  const query = useQuery({
    queryKey: ['storage'],
    queryFn: () => api.getStorage(),
  });
  const title = t('admin.policy.storage');

  return (
    <Section title={title} note={t('admin.policy.storageNote')}>
      <QueryState query={query}>
        {({ usedBytes, quotaBytes }) => (
          <SectionBody>
            <AppText variant="cardTitle">
              {t('admin.policy.storageUse', {
                used: formatBytes(usedBytes),
                quota: formatBytes(quotaBytes),
              })}
            </AppText>
            <ProgressBar
              label={title}
              share={usedBytes / quotaBytes}
              tone={usedBytes > nearlyFull * quotaBytes ? 'danger' : 'primary'}
            />
          </SectionBody>
        )}
      </QueryState>
    </Section>
  );
}
