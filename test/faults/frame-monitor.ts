import type { Message, OrgEvent, ServerFrame } from '@turnout/contract';
import type { Client } from '@turnout/mobile/src/client';
import type { ModelUser, Violations } from './types';

export type FrameMonitor = ReturnType<typeof createFrameMonitor>;

/** Records every frame that `user` receives, and appends duplicates and reorderings to `violations`. */
export function createFrameMonitor(user: ModelUser, violations: Violations) {
  /** Each event is recorded as a frame of its own, so that a violation names one event. */
  const frames: ServerFrame[] = [];
  const receivedMessageIds = new Set();
  const confirmedAlertIds = new Set();
  /** By organization id. Events up to this number are covered by a snapshot. */
  const snapshotSeqs = new Map();
  let snapshotCount = 0;

  return {
    frames,
    hasReceivedMessage: ({ id, seq }: Message, orgId: string) =>
      receivedMessageIds.has(id) || seq <= snapshotSeqs.get(orgId),
    /** A snapshot after the initial one may have replaced the event. */
    hasReceivedOwnAck: (alertId: string) =>
      confirmedAlertIds.has(alertId) || snapshotCount > user.orgIds.size,

    /** A relaunch resumes from the stored cursor, so duplicates and order are checked per launch. */
    attachClient(client: Client) {
      const eventKeys = new Set();
      const lastSeqByOrg = new Map();

      function checkDuplicate(key: string, event: OrgEvent) {
        if (eventKeys.has(key)) {
          violations.duplicated.push(event);
        }
        eventKeys.add(key);
      }

      function inspectEvent(orgId: string, event: OrgEvent) {
        if (event.type === 'ack') {
          const { ack } = event;
          checkDuplicate(JSON.stringify(ack), event);
          if (ack.userId === user.userId) {
            confirmedAlertIds.add(ack.messageId);
          }
        } else if (event.type === 'message') {
          const { message } = event;
          checkDuplicate(message.clientId, event);
          if (message.seq < lastSeqByOrg.get(orgId)) {
            violations.reordered.push(event);
          }
          lastSeqByOrg.set(orgId, message.seq);
          receivedMessageIds.add(message.id);
        }
      }

      client.connection.onFrame(frame => {
        if (frame.t === 'events') {
          for (const event of frame.events) {
            frames.push({ ...frame, events: [event] });
            inspectEvent(frame.orgId, event);
          }
          return;
        }
        frames.push(frame);
        if (frame.t === 'snapshot' && frame.head) {
          snapshotSeqs.set(frame.orgId, frame.cursor.seq);
          snapshotCount++;
        }
      });
    },
  };
}
