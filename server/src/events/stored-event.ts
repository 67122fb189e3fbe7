import type { Alert, OrgEvent } from '@turnout/contract';
import type { AlertScope } from '../access/alert-access';
import type { Recipients } from '../access/recipients';

export type ServerEvent =
  | OrgEvent
  /** Becomes the urgent `alert` frame. Replay skips it: open alerts are read on connecting. */
  | { type: 'alert_opened'; alert: Alert }
  /** These people's feeds start over with a snapshot. */
  | { type: 'rights_reset'; userIds: string[] };

/** What the server needs beside an event. No client is sent it. */
export interface EventScope {
  /** Who a broadcast's message is for. */
  recipients?: Recipients | null;
  alert?: AlertScope | null;
  /** The unit whose fix this change erased. */
  clearedSlot?: number;
}

/** A place in one organization's sequence of events. */
export interface Head {
  seq: number;
  /** Random, so that a restored backup's event of the same number is told apart. */
  id: string;
}

export interface StoredEvent extends Head {
  event: ServerEvent;
  scope: EventScope | null;
}

export const isSameHead = (a: Head, b: Head | undefined): boolean =>
  a.seq === b?.seq && a.id === b.id;

export const headOf = ({ seq, id }: Head): Head => ({ seq, id });
