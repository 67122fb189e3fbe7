import type { ConversationInfo } from '@turnout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../hooks/useClient';
import { size, space } from '../../theme';
import { AppText, Button, LinkRow, Section, Sheet, SwitchRow } from '../common';
import { ConversationList } from '../comms/ConversationList';
import { useTitle } from '../comms/usePeople';
import { presetPeriod } from './period';
import { PeriodSheet } from './PeriodSheet';
import type { ExportJob } from './useExport';

interface TranscriptSheetProps {
  conversation: ConversationInfo;
  job: ExportJob;
  onClose(): void;
}

function TranscriptSheet({ conversation, job, onClose }: TranscriptSheetProps) {
  const { t } = useTranslation();
  const { clock } = useClient();
  const title = useTitle(conversation);
  const [period, setPeriod] = useState(() => presetPeriod('all', clock.now()));
  const [format, setFormat] = useState<'csv' | 'zip'>('csv');
  const [choosingDates, setChoosingDates] = useState(false);

  function start() {
    onClose();
    job.start(
      'exportConversation',
      { params: { id: conversation.id }, query: { ...period.span, format } },
      title,
      format,
    );
  }

  if (choosingDates) {
    return (
      <PeriodSheet
        period={period}
        onChange={setPeriod}
        onClose={() => setChoosingDates(false)}
      />
    );
  }
  return (
    <Sheet
      visible
      title={t('records.conversations.title', { title })}
      onClose={onClose}
    >
      <Section>
        <LinkRow
          icon="date-range"
          title={t('records.period.title')}
          subtitle={period.label}
          onPress={() => setChoosingDates(true)}
        />
        <SwitchRow
          icon="attach-file"
          title={t('records.conversations.attachments')}
          subtitle={t('records.conversations.attachmentsHint')}
          value={format === 'zip'}
          onChange={zipped => setFormat(zipped ? 'zip' : 'csv')}
        />
      </Section>
      <Button
        icon="file-download"
        label={t(`records.export.${format}`)}
        disabled={job.running}
        onPress={start}
      />
    </Sheet>
  );
}

/** Exports a conversation that the admin is in. */
export function Transcripts({ job }: { job: ExportJob }) {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<ConversationInfo | null>(null);
  return (
    <View style={styles.column}>
      <ConversationList
        pinned={
          <AppText variant="small" tone="muted" style={styles.note}>
            {t('records.conversations.note')}
          </AppText>
        }
        onOpen={setSelected}
      />
      {selected && (
        <TranscriptSheet
          conversation={selected}
          job={job}
          onClose={() => setSelected(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: size.readable },
  note: { paddingBottom: space.md, paddingHorizontal: space.xs },
});
