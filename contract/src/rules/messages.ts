import type { Message, NewMessage } from '../records/message';

type Sort = Pick<NewMessage, 'kind' | 'critical'>;

/** The order in which an outbox drains. Only an earlier lane overtakes. */
export const lanes = {
  mayday: 0,
  alert: 1,
  text: 2,
  pin: 3,
  media: 4,
} as const;

/** An alert is critical unless it says otherwise. */
export const isCritical = ({ kind, critical }: Sort): boolean =>
  critical ?? kind === 'alert';

export function laneOf(message: Sort): number {
  if (message.kind === 'photo' || message.kind === 'file') {
    return lanes.media;
  }
  if (isCritical(message)) {
    return lanes.alert;
  }
  return message.kind === 'pin' ? lanes.pin : lanes.text;
}

export const priorityOf = (message: Sort): Message['priority'] =>
  laneOf(message) <= lanes.text ? 'essential' : 'normal';

type Placed = Pick<Message, 'place' | 'createdAt' | 'seq'>;

/** The order in which a conversation shows. */
export const compareMessages = (a: Placed, b: Placed): number =>
  a.place - b.place ||
  Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
  a.seq - b.seq;
