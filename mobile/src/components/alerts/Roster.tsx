import { FlashList } from '@shopify/flash-list';
import type { Alert, RosterEntry } from '@turnout/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { Banner, Counts, QueryState } from '../common';
import { RuledRow } from '../comms/RuledRow';
import { AlertCard } from './AlertCard';
import { AlertCommands } from './AlertCommands';
import { rosterGroups } from './rosterGroups';
import { RosterRow } from './RosterRow';
import { useRoster } from './useRoster';

interface RosterListProps {
  alert: Alert;
  roster: RosterEntry[];
  notice: ReactNode;
}

function RosterList({ alert, roster, notice }: RosterListProps) {
  const { t } = useTranslation();
  const now = useNow(5000);
  const groups = useMemo(
    () => rosterGroups(alert.kind, roster),
    [alert.kind, roster],
  );
  const rows = useMemo(
    () =>
      groups.flatMap(group => group.entries.map(entry => ({ group, entry }))),
    [groups],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ entry }) => entry.userId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.summary}>
          {notice}
          <AlertCard whole alert={alert}>
            {!alert.endedAt && <AlertCommands alert={alert} />}
          </AlertCard>
          <Counts
            items={groups.map(({ name, tone, entries }) => ({
              label: t(`alerts.roster.group.${name}`),
              value: entries.length,
              tone: entries.length ? tone : 'neutral',
            }))}
          />
        </View>
      }
      renderItem={({ item: { group, entry } }) => (
        <RuledRow
          heading={t(`alerts.roster.group.${group.name}`)}
          first={entry === group.entries[0]}
          last={entry === group.entries.at(-1)}
        >
          <RosterRow
            entry={entry}
            tone={group.tone}
            withPosition={alert.kind === 'roll_call' && !alert.endedAt}
            now={now}
          />
        </RuledRow>
      )}
    />
  );
}

/** An alert with everyone it went to, by name. It fills its parent. */
export function Roster({ alertId }: { alertId: string }) {
  const { t } = useTranslation();
  const { query, held } = useRoster(alertId);
  const notice = query.isError && (
    <Banner
      tone="warning"
      title={t('alerts.roster.stale')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
  return (
    <QueryState query={query}>
      {({ alert, roster }) => (
        <RosterList alert={held ?? alert} roster={roster} notice={notice} />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  summary: { gap: space.md },
});
