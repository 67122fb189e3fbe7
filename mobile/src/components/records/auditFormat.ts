import {
  AuditCategory,
  instant,
  Role,
  RollCallAnswer,
  UnitStatus,
  type AuditEntry,
} from '@turnout/contract';
import { i18n } from '../../i18n';
import records from '../../i18n/en/records';
import type { Tone } from '../../theme';
import type { IconName } from '../common';
import { formatExactDateTime } from './exactTime';

interface EntryIcon {
  name: IconName;
  tone: Tone;
}

const categoryIcons: Record<AuditCategory, EntryIcon> = {
  alert: { name: 'warning', tone: 'warning' },
  mayday: { name: 'sos', tone: 'danger' },
  duty: { name: 'badge', tone: 'success' },
  member: { name: 'person', tone: 'primary' },
  invite: { name: 'qr-code', tone: 'primary' },
  policy: { name: 'policy', tone: 'neutral' },
  export: { name: 'file-download', tone: 'neutral' },
};

export const getEntryIcon = ({ action, category }: AuditEntry): EntryIcon =>
  action.startsWith('roll_call')
    ? { name: 'fact-check', tone: 'primary' }
    : categoryIcons[category];

const isKeyOf = <Table extends object>(
  table: Table,
  key: PropertyKey,
): key is keyof Table => key in table;

const isUserText = ({ action }: AuditEntry, key: string) =>
  key === 'text' ||
  key === 'name' ||
  action === 'org_renamed' ||
  action === 'agency_changed';

/** Translates an enum value or a timestamp. Any other string is returned unchanged. */
function formatServerValue(value: string): string {
  if (isKeyOf(records.trail.values, value)) {
    return i18n.t(`records.trail.values.${value}`);
  }
  const role = Role.safeParse(value).data;
  const status = UnitStatus.safeParse(value).data;
  const answer = RollCallAnswer.safeParse(value).data;
  const category = AuditCategory.safeParse(value).data;
  const time = instant.safeParse(value).data;
  return (
    (role && i18n.t(`common.role.${role}`)) ??
    (status && i18n.t(`duty.status.${status}`)) ??
    (answer && i18n.t(`alerts.answer.${answer}`)) ??
    (category && i18n.t(`records.category.${category}`)) ??
    (time && formatExactDateTime(time)) ??
    value
  );
}

/** "Role: Guest · Uses: 5". Keys with no label, such as ids, are omitted. */
export function formatDetail(entry: AuditEntry): string {
  return Object.entries(entry.detail)
    .flatMap(([key, value]) =>
      isKeyOf(records.detail, key)
        ? i18n.t('records.trail.fact', {
            name: i18n.t(`records.detail.${key}`),
            value:
              typeof value === 'string' && isUserText(entry, key)
                ? value
                : formatServerValue(String(value)),
          })
        : [],
    )
    .join(' · ');
}

export function formatActor({ actorId, actorName }: AuditEntry): string {
  return actorId
    ? actorName || i18n.t('names.unnamed')
    : i18n.t('records.trail.system');
}

/** Null if the entry has no subject other than its actor. */
export const getSubjectName = (entry: AuditEntry): string | null =>
  entry.subjectId === entry.actorId ? null : entry.subjectName;
