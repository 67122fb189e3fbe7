import { groupBy } from 'es-toolkit';
import { headOf, type Head, type StoredEvent } from './stored-event';

const anyone = '';

/** The one person whom an event can concern. This only spares work: access still decides. */
function addresseeOf({ event, scope }: StoredEvent): string {
  switch (event.type) {
    case 'read':
    case 'mute':
      return event.userId;
    case 'ack':
      return scope?.alert ? anyone : event.ack.userId;
    default:
      return anyone;
  }
}

/** Consecutive events of one organization, on their way to everyone who follows it. */
export class EventBatch {
  readonly head: Head;
  private readonly byAddressee: Partial<Record<string, StoredEvent[]>>;
  private readonly made = new Map<string, unknown>();

  constructor(
    /** The event just before these. */
    readonly after: Head,
    readonly events: readonly StoredEvent[],
  ) {
    this.head = headOf(events.at(-1) ?? after);
    this.byAddressee = groupBy(events, addresseeOf);
  }

  /** In order, less those that are plainly someone else's. */
  concerning(userId: string): readonly StoredEvent[] {
    const { [anyone]: general = [], [userId]: own } = this.byAddressee;
    return own ? [...general, ...own].sort((a, b) => a.seq - b.seq) : general;
  }

  /** Makes something once for all the followers who ask with the same key. */
  shared<T>(key: string, make: () => T): T {
    if (!this.made.has(key)) {
      this.made.set(key, make());
    }
    return this.made.get(key) as T;
  }
}
