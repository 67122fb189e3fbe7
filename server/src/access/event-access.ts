import type { DutyState, OrgEvent } from '@turnout/contract';
import type { StoredEvent } from '../events/stored-event';
import { alertEventFor } from './alert-access';
import { conversationEventFor } from './conversation-access';
import type { Viewer } from './viewer';

/** Only the person themselves learns which device reports. */
export function dutyFor(viewer: Viewer, duty: DutyState): DutyState | null {
  if (duty.userId === viewer.userId) {
    return duty;
  }
  return viewer.seesMap ? { ...duty, deviceId: null } : null;
}

/**
 * The event itself, a copy with less in it, or null. An event has at most one
 * such lesser form, which lets its recipients share the encoded frames.
 */
export function eventFor(
  viewer: Viewer,
  { event, scope, seq }: StoredEvent,
): OrgEvent | null {
  switch (event.type) {
    case 'org':
    case 'agency':
    case 'agency_deleted':
      return event;
    case 'member':
      return viewer.peers?.has(event.member.userId) === false ? null : event;
    case 'invite':
      return viewer.role === 'admin' ? event : null;
    case 'duty': {
      const duty = dutyFor(viewer, event.duty);
      return duty === event.duty ? event : duty && { ...event, duty };
    }
    case 'message':
      // What was said before they joined is history, which they page through.
      return seq < (viewer.conversations.get(event.message.conversationId) ?? 0)
        ? null
        : conversationEventFor(viewer, event, scope?.recipients);
    case 'conversation':
    case 'conversation_left':
    case 'read':
    case 'mute':
      return conversationEventFor(viewer, event);
    case 'ack':
    case 'alert_tally':
    case 'alert_repeated':
    case 'alert_ended':
      return alertEventFor(viewer, event, scope?.alert);
    case 'alert_opened':
    case 'rights_reset':
      return null;
  }
}
