/** Records every frame that `user` receives, and appends duplicates and reorderings to `violations`. */
export function createFrameMonitor(user, violations) {
  /** Each event is recorded as a frame of its own, so that a violation names one event. */
  const frames = [];
  const receivedMessageIds = new Set();
  const confirmedAlertIds = new Set();
  /** By organization id. Events up to this number are covered by a snapshot. */
  const snapshotSeqs = new Map();
  let snapshotCount = 0;

  return {
    frames,
    hasReceivedMessage: ({ id, seq }, orgId) =>
      receivedMessageIds.has(id) || seq <= snapshotSeqs.get(orgId),
    /** A snapshot after the initial one may have replaced the event. */
    hasReceivedOwnAck: alertId =>
      confirmedAlertIds.has(alertId) || snapshotCount > user.orgIds.size,

    /** A relaunch resumes from the stored cursor, so duplicates and order are checked per launch. */
    attachClient(client) {
      const eventKeys = new Set();
      const lastSeqByOrg = new Map();

      function checkDuplicate(key, event) {
        if (eventKeys.has(key)) {
          violations.duplicated.push(event);
        }
        eventKeys.add(key);
      }

      function inspectEvent(orgId, event) {
        const { ack, message } = event;
        if (event.type === 'ack') {
          checkDuplicate(JSON.stringify(ack), event);
          if (ack.userId === user.userId) {
            confirmedAlertIds.add(ack.messageId);
          }
        } else if (event.type === 'message') {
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
