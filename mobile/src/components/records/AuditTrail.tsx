import type { AuditCategory, AuditEntry } from '@turnout/contract';
import { isSameDay } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../hooks/useClient';
import { useIsDesk } from '../../hooks/useDesk';
import { useNow } from '../../hooks/useNow';
import { nameOf } from '../../stores/views/names';
import { space } from '../../theme';
import { formatDay } from '../../utils/time';
import { Button, Chip, ChipRow, EmptyState, IconButton } from '../common';
import { RuledRow } from '../comms/RuledRow';
import { useMember } from '../comms/usePeople';
import { AuditRow, useAuditColumns } from './AuditRow';
import { PagedList } from './PagedList';
import { presetPeriod } from './period';
import { PeriodSheet } from './PeriodSheet';
import { PersonSheet } from './PersonSheet';
import type { ExportJob } from './useExport';

const categories = [
  undefined,
  'alert',
  'mayday',
  'duty',
  'member',
  'invite',
  'policy',
  'export',
] as const;

const isDayBoundary = (entry: AuditEntry, neighbour: AuditEntry | undefined) =>
  !neighbour || !isSameDay(entry.at, neighbour.at);

export function AuditTrail({ job }: { job: ExportJob }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const now = useNow(60_000);
  const [category, setCategory] = useState<AuditCategory>();
  const [userId, setUserId] = useState<string>();
  const [period, setPeriod] = useState(() => presetPeriod('all', now));
  const [sheet, setSheet] = useState<'period' | 'person' | null>(null);
  const person = useMember(userId);
  const columns = useAuditColumns();
  const ExportButton = useIsDesk() ? Button : IconButton;
  const query = { ...period.span, category, userId };
  const closeSheet = () => setSheet(null);

  async function fetchPage(before: number | undefined) {
    const { entries, hasMore } = await api.listAudit({
      query: { ...query, before },
    });
    return { items: entries, hasMore };
  }

  return (
    <>
      <View style={styles.tools}>
        <View style={styles.fill}>
          <ChipRow label={t('records.trail.filters')}>
            <Chip
              icon="date-range"
              label={period.label}
              onPress={() => setSheet('period')}
            />
            <Chip
              icon="person"
              label={person ? nameOf(person) : t('records.person.anyone')}
              onPress={() => setSheet('person')}
            />
          </ChipRow>
        </View>
        <ExportButton
          icon="file-download"
          variant="tinted"
          label={t('records.export.csv')}
          disabled={job.running}
          onPress={() =>
            job.start('exportAudit', { query }, t('records.tabs.trail'))
          }
        />
      </View>
      <ChipRow
        label={t('records.category.title')}
        contentStyle={styles.categories}
      >
        {categories.map(each => (
          <Chip
            key={each ?? 'all'}
            single
            label={t(`records.category.${each ?? 'all'}`)}
            selected={each === category}
            onPress={() => setCategory(each)}
          />
        ))}
      </ChipRow>
      <PagedList<AuditEntry>
        queryKey={['audit', query]}
        fetchPage={fetchPage}
        empty={
          <EmptyState
            icon="history"
            title={t('records.trail.empty')}
            body={t('records.trail.emptyBody')}
          />
        }
        table={{ label: t('records.tabs.trail'), columns }}
        renderItem={(entry, previous, next) => (
          <RuledRow
            heading={formatDay(entry.at, now)}
            first={isDayBoundary(entry, previous)}
            last={isDayBoundary(entry, next)}
          >
            <AuditRow entry={entry} />
          </RuledRow>
        )}
      />
      {sheet === 'period' && (
        <PeriodSheet
          period={period}
          onChange={setPeriod}
          onClose={closeSheet}
        />
      )}
      {sheet === 'person' && (
        <PersonSheet
          userId={userId}
          onChange={setUserId}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    gap: space.sm,
    paddingTop: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
  },
  fill: { flex: 1 },
  categories: { paddingHorizontal: space.md },
});
