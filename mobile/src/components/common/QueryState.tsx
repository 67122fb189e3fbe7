import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorText } from '../../api/errors';
import { useLasting } from '../../hooks/useLasting';
import { space, useTheme } from '../../theme';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';

const slowLoadMs = 5000;

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSlow = useLasting(true, slowLoadMs);
  return (
    <View style={styles.loading}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.primary.solid}
      />
      {isSlow && (
        <AppText variant="small" tone="muted" centred>
          {t('common.stillLoading')}
        </AppText>
      )}
    </View>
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
  loading: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
});
