import {
  instant,
  Role,
  RollCallAnswer,
  UnitStatus,
  type AuditCategory,
  type AuditEntry,
} from '@turnout/contract';
import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../i18n';
import records from '../../i18n/en/records';
import { space, type Tone } from '../../theme';
import { formatDateTime } from '../../utils/time';
import { AppText, IconCircle, type IconName } from '../common';
import { dotted } from '../comms/usePeople';

const looks: Record<AuditCategory, { name: IconName; tone: Tone }> = {
  alert: { name: 'warning', tone: 'warning' },
  mayday: { name: 'sos', tone: 'danger' },
  duty: { name: 'badge', tone: 'success' },
  member: { name: 'person', tone: 'primary' },
  invite: { name: 'qr-code', tone: 'primary' },
  policy: { name: 'policy', tone: 'neutral' },
  export: { name: 'file-download', tone: 'neutral' },
};

const isShown = (key: string): key is keyof typeof records.detail =>
  key in records.detail;

/** The server's codes and times in words. What people typed is left as it is. */
function valueText(key: string, value: AuditEntry['detail'][string]): string {
  if (value === null || typeof value === 'boolean') {
    return i18n.t(`records.trail.values.${value}`);
  }
  if (key === 'text' || key === 'name') {
    return String(value);
  }
  const role = Role.safeParse(value).data;
  const status = UnitStatus.safeParse(value).data;
  const answer = RollCallAnswer.safeParse(value).data;
  const time = instant.safeParse(value).data;
  return (
    (role && i18n.t(`common.role.${role}`)) ??
    (status && i18n.t(`duty.status.${status}`)) ??
    (answer && i18n.t(`alerts.answer.${answer}`)) ??
    (time && formatDateTime(time)) ??
    String(value)
  );
}

export function AuditRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const { actorId, subjectId, subjectName: subject, detail } = entry;
  const actor = actorId
    ? entry.actorName || t('names.unnamed')
    : t('records.trail.system');
  const facts = dotted(
    ...Object.entries(detail).map(
      ([key, value]) =>
        isShown(key) &&
        t('records.trail.fact', {
          name: t(`records.detail.${key}`),
          value: valueText(key, value),
        }),
    ),
  );

  return (
    <View role="article" style={styles.row}>
      <IconCircle square size={36} {...looks[entry.category]} />
      <View style={styles.fill}>
        <View style={styles.top}>
          <AppText variant="label" style={styles.fill}>
            {t(`records.action.${entry.action}`)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {format(entry.at, 'HH:mm:ss')}
          </AppText>
        </View>
        <AppText variant="small">
          {subject && subjectId !== actorId
            ? t('records.trail.actedOn', { actor, subject })
            : actor}
        </AppText>
        {!!facts && (
          <AppText variant="small" tone="muted" numberOfLines={4}>
            {facts}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
