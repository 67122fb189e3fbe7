import type { ConversationInfo } from '@turnout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClient } from '../../hooks/useClient';
import { space } from '../../theme';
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
  const [chosen, setChosen] = useState<ConversationInfo | null>(null);
  return (
    <>
      <ConversationList
        pinned={
          <AppText variant="small" tone="muted" style={styles.note}>
            {t('records.conversations.note')}
          </AppText>
        }
        onOpen={setChosen}
      />
      {chosen && (
        <TranscriptSheet
          conversation={chosen}
          job={job}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: space.md, paddingHorizontal: space.xs },
});
