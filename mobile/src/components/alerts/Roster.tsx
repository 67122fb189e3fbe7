import { FlashList } from '@shopify/flash-list';
import type { Alert, RosterEntry } from '@turnout/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../api/errors';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { Banner, Counts, ErrorState, LoadingState } from '../common';
import { RuledRow } from '../comms/RuledRow';
import { AlertCard } from './AlertCard';
import { AlertCommands } from './AlertCommands';
import { OwnAnswer } from './OwnAnswer';
import { getRosterGroups } from './rosterGroups';
import { RosterRow } from './RosterRow';
import { useRoster } from './useRoster';

const noEntries: RosterEntry[] = [];

/** An alert with its recipients by name. Its counts and commands also work offline. Fills its parent. */
export function Roster({ alertId }: { alertId: string }) {
  const { t } = useTranslation();
  const { query, alert } = useRoster(alertId);
  const { data, error, refetch } = query;
  if (!alert) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <RosterList alert={alert} entries={data?.roster ?? noEntries}>
      {error && (
        <Banner
          tone="warning"
          title={t(data ? 'alerts.roster.stale' : 'alerts.roster.loadFailed')}
          body={errorText(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {!error && !data && <LoadingState />}
    </RosterList>
  );
}

interface RosterListProps {
  alert: Alert;
  entries: RosterEntry[];
  /** Rendered between the counts and the entries. */
  children: ReactNode;
}

function RosterList({ alert, entries, children }: RosterListProps) {
  const { t } = useTranslation();
  const now = useNow(5000);
  const { kind, tally, endedAt } = alert;
  const groups = getRosterGroups(kind);
  const rows = useMemo(
    () =>
      groups.flatMap(group =>
        entries.filter(group.includes).map(entry => ({ group, entry })),
      ),
    [groups, entries],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ entry }) => entry.userId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.summary}>
          <AlertCard expanded alert={alert}>
            {kind === 'roll_call' && <OwnAnswer alert={alert} />}
            {!endedAt && <AlertCommands alert={alert} />}
          </AlertCard>
          {tally && (
            <Counts
              items={groups.map(({ name, tone, getCount }) => ({
                label: t(`alerts.roster.count.${name}`),
                value: getCount(tally),
                tone: getCount(tally) > 0 ? tone : 'neutral',
              }))}
            />
          )}
          {children}
        </View>
      }
      renderItem={({ item: { group, entry }, index }) => (
        <RuledRow
          heading={t(`alerts.roster.group.${group.name}`)}
          first={rows[index - 1]?.group !== group}
          last={rows[index + 1]?.group !== group}
        >
          <RosterRow
            entry={entry}
            tone={group.tone}
            isAlertOpen={!endedAt}
            isRollCall={kind === 'roll_call'}
            now={now}
          />
        </RuledRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  summary: { gap: space.md },
});
