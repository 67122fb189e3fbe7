import type { AuditEntry } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText, IconCircle } from '../common';
import type { TableColumn } from '../desk/Table';
import {
  formatActor,
  formatDetail,
  getEntryIcon,
  getSubjectName,
} from './auditFormat';
import { formatExactDateTime, formatExactTime } from './exactTime';

/** An audit entry on a phone. */
export function AuditRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const actor = formatActor(entry);
  const subject = getSubjectName(entry);
  const detail = formatDetail(entry);

  return (
    <View accessible role="article" style={styles.row}>
      <IconCircle square size={36} {...getEntryIcon(entry)} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant="label" style={styles.fill}>
            {t(`records.action.${entry.action}`)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatExactTime(entry.at)}
          </AppText>
        </View>
        <AppText variant="small">
          {subject ? t('records.trail.actedOn', { actor, subject }) : actor}
        </AppText>
        {!!detail && (
          <AppText variant="small" tone="muted" numberOfLines={4}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The columns of an audit entry on the desk. */
export function useAuditColumns(): TableColumn<AuditEntry>[] {
  const { t } = useTranslation();
  return [
    {
      title: t('records.columns.time'),
      width: 170,
      render: ({ at }) => formatExactDateTime(at),
    },
    {
      title: t('records.columns.event'),
      flex: 1.3,
      render: entry => (
        <View style={styles.line}>
          <IconCircle square size={32} {...getEntryIcon(entry)} />
          <AppText variant="label" style={styles.fill}>
            {t(`records.action.${entry.action}`)}
          </AppText>
        </View>
      ),
    },
    { title: t('records.columns.actor'), render: formatActor },
    { title: t('records.columns.subject'), render: getSubjectName },
    { title: t('records.columns.detail'), flex: 2.2, render: formatDetail },
  ];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
