import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { errorText } from '../../api/errors';
import { space, useTheme } from '../../theme';
import { EmptyState } from './EmptyState';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary.solid}
      style={styles.loading}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={t('common.loadFailed')}
      body={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Draws a query's data once it has some, and until then a spinner or the error. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: space.xxl },
});
