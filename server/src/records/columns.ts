import type { Alert, AuditEntry, RosterEntry } from '@turnout/contract';
import type { Columns } from './csv';
import { getArchivePath, type TranscriptRow } from './transcript';

export const trailColumns: Columns<AuditEntry> = {
  Entry: entry => entry.id,
  Time: entry => entry.at,
  Category: entry => entry.category,
  Action: entry => entry.action,
  By: entry => entry.actorName,
  About: entry => entry.subjectName,
  Detail: entry => JSON.stringify(entry.detail),
  'By (id)': entry => entry.actorId,
  'About (id)': entry => entry.subjectId,
};

/** Omits positions, which must not be retained after a shift. */
export const rosterColumns = (alert: Alert): Columns<RosterEntry> => ({
  Name: entry => entry.displayName,
  Callsign: entry => entry.callsign,
  State: entry => entry.state,
  Answer: entry => entry.answer,
  Sent: () => alert.sentAt,
  Reached: entry => entry.reachedAt,
  Acknowledged: entry => entry.ackAt,
  Texted: entry => entry.textedAt,
  Sender: () => alert.senderName,
  Alert: () => alert.text,
  'User (id)': entry => entry.userId,
});

export const transcriptColumns: Columns<TranscriptRow> = {
  Written: line => line.createdAt.toISOString(),
  Sent: line => line.sentAt.toISOString(),
  Sender: line => line.senderName,
  Callsign: line => line.senderCallsign,
  Kind: line => line.kind,
  Critical: line => (line.critical ? 'yes' : 'no'),
  Text: line => line.text,
  Attachment: line => line.attachment?.name,
  'File in ZIP': ({ seq, attachment }) =>
    attachment && getArchivePath(seq, attachment.name),
  Latitude: line => line.pin?.lat,
  Longitude: line => line.pin?.lng,
  'Pin label': line => line.pin?.label,
  'Message (id)': line => line.id,
  'Sender (id)': line => line.senderId,
};
