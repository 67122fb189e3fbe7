import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

export function NoMatch({ query }: { query: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact
      icon="search-off"
      tone="neutral"
      title={t('comms.noMatch.title')}
      body={t('comms.noMatch.body', { query: query.trim() })}
    />
  );
}
