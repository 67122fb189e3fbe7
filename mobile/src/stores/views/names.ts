import type {
  Alert,
  ConversationInfo,
  Member,
  NewMessage,
} from '@turnout/contract';
import { i18n } from '../../i18n';
import type { Directory } from '../directoryStore';

/** A person's name as their messages are labelled. */
export function nameOf(member: Member | undefined): string {
  if (!member) {
    return i18n.t('names.unknown');
  }
  const name = member.displayName || member.callsign;
  if (member.status === 'removed') {
    return name ? i18n.t('names.former', { name }) : i18n.t('names.deleted');
  }
  return name || i18n.t('names.unnamed');
}

export const senderNameOf = (directory: Directory | undefined, id: string) =>
  nameOf(directory?.members[id]);

export const formatAlertSender = ({ senderCallsign, senderName }: Alert) =>
  `${senderCallsign} ${senderName}`.trim();

export function titleOf(
  { type, title, memberIds, agencyIds }: ConversationInfo,
  directory: Directory | undefined,
  ownId: string,
): string {
  if (type === 'group') {
    return title ?? i18n.t('names.group');
  }
  if (type === 'direct') {
    return senderNameOf(directory, memberIds.find(id => id !== ownId) ?? '');
  }
  const agencies = agencyIds.map(
    id => directory?.agencies[id]?.name ?? i18n.t('names.deletedAgency'),
  );
  return i18n.t('names.broadcast', {
    audience: agencies.sort().join(', ') || i18n.t('names.everyone'),
  });
}

interface Previewed extends Pick<NewMessage, 'kind' | 'text' | 'critical'> {
  attachment?: { name: string } | null;
  pin?: { label?: string } | null;
}

/** A message in a line, for a list or a notification. */
export function previewOf(message: Previewed): string {
  const { kind, text, critical, attachment, pin } = message;
  if (kind === 'text' || kind === 'alert' || (critical && text)) {
    return text ?? '';
  }
  const what = i18n.t(`names.kinds.${kind}`);
  const detail = text || (kind === 'file' ? attachment?.name : pin?.label);
  return detail ? i18n.t('names.detailed', { what, detail }) : what;
}
