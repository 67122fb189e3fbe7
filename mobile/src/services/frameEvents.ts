import type { EventOf, OrgEvent, ServerFrame } from '@turnout/contract';

/** Returns the events of one `type` in `frame`, or none if it is not an `events` frame. */
export function getFrameEvents<Type extends OrgEvent['type']>(
  frame: ServerFrame,
  type: Type,
): EventOf<Type>[] {
  return frame.t === 'events'
    ? frame.events.filter(
        (event): event is EventOf<Type> => event.type === type,
      )
    : [];
}
