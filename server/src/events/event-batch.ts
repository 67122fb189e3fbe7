import { headOf, type Head, type StoredEvent } from './stored-event';

/** The only user whom an event can concern, if any. This is an optimization: the access module still decides. */
function getOwnerId({ event, scope }: StoredEvent): string | null {
  switch (event.type) {
    case 'read':
    case 'mute':
      return event.userId;
    case 'ack':
      return scope?.alert ? null : event.ack.userId;
    default:
      return null;
  }
}

/** Consecutive events of one organization, on their way to its followers. */
export class EventBatch {
  readonly head: Head;
  private readonly commonEvents: StoredEvent[] = [];
  private readonly eventsByOwnerId = new Map<string, StoredEvent[]>();

  constructor(
    /** The event just before these. */
    readonly after: Head,
    readonly events: readonly StoredEvent[],
  ) {
    this.head = headOf(events.at(-1) ?? after);
    for (const stored of events) {
      const ownerId = getOwnerId(stored);
      if (ownerId) {
        const owned = this.eventsByOwnerId.get(ownerId) ?? [];
        this.eventsByOwnerId.set(ownerId, [...owned, stored]);
      } else {
        this.commonEvents.push(stored);
      }
    }
  }

  hasEventsFor(userId: string | undefined): boolean {
    return (
      this.commonEvents.length > 0 ||
      (userId !== undefined && this.eventsByOwnerId.has(userId))
    );
  }

  /** Returns the events in order, without those that are private to another user. */
  getEventsFor(userId: string): readonly StoredEvent[] {
    const owned = this.eventsByOwnerId.get(userId);
    return owned
      ? [...this.commonEvents, ...owned].sort((a, b) => a.seq - b.seq)
      : this.commonEvents;
  }
}
