import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Header,
  IconButton,
  Screen,
  Touchable,
} from '../../components/common';
import { AuditTrail } from '../../components/records/AuditTrail';
import { ExportProgress } from '../../components/records/ExportProgress';
import { recordsQueryKey } from '../../components/records/PagedList';
import { PastAlerts } from '../../components/records/PastAlerts';
import { Transcripts } from '../../components/records/Transcripts';
import { useExport } from '../../components/records/useExport';
import { useIsDesk } from '../../hooks/useDesk';
import { maxFontScale, size, themedStyles } from '../../theme';

const tabs = ['trail', 'alerts', 'conversations'] as const;

export function RecordsScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('trail');
  const isDesk = useIsDesk();
  const queryClient = useQueryClient();
  const job = useExport();

  return (
    <Screen
      layout={isDesk ? 'full' : 'column'}
      header={
        <Header
          title={t('records.title')}
          right={
            tab !== 'conversations' && (
              <IconButton
                icon="refresh"
                label={t('records.refresh')}
                onPress={() =>
                  queryClient.resetQueries({ queryKey: recordsQueryKey })
                }
              />
            )
          }
        />
      }
      footer={
        job.status && (
          <ExportProgress status={job.status} onCancel={job.cancel} />
        )
      }
    >
      <View role="tablist" aria-label={t('records.title')} style={styles.tabs}>
        {tabs.map(each => (
          <Touchable
            key={each}
            role="tab"
            aria-selected={each === tab}
            onPress={() => setTab(each)}
            style={[styles.tab, each === tab && styles.selected]}
          >
            <AppText
              variant="label"
              tone={each === tab ? 'primary' : 'muted'}
              centred
              maxFontSizeMultiplier={maxFontScale.fixed}
            >
              {t(`records.tabs.${each}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {tab === 'trail' && <AuditTrail job={job} />}
      {tab === 'alerts' && <PastAlerts />}
      {tab === 'conversations' && <Transcripts job={job} />}
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flex: 1,
    maxWidth: 240,
    minHeight: size.touch,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary.solid },
}));
