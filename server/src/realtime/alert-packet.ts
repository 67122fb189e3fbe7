import type { Alert, SyncFrame } from '@turnout/contract';
import { getAlertAccess } from '../access/alert-access';
import type { Viewer } from '../access/viewer';
import type { StoredEvent } from '../events/stored-event';
import { Packet } from './packet';

export type AlertPacket = Packet<Extract<SyncFrame, { t: 'alert' }>>;

export const createAlertPacket = (alert: Alert): AlertPacket =>
  new Packet({ t: 'alert', alert });

/** The forms in which an alert has been encoded. There are at most three. */
const packetsByAlert = new WeakMap<Alert, AlertPacket[]>();

/** Returns null unless the event opens an alert that `viewer` gets. Viewers with equal access share a packet. */
export function getAlertPacket(
  viewer: Viewer,
  { event, scope }: StoredEvent,
): AlertPacket | null {
  if (event.type !== 'alert_opened' || !scope?.alert) {
    return null;
  }
  const { addressed, seesTally } = getAlertAccess(viewer, scope.alert);
  if (!addressed && !seesTally) {
    return null;
  }
  const tally = seesTally ? event.alert.tally : null;
  const packets = packetsByAlert.get(event.alert) ?? [];
  let packet = packets.find(
    ({ frame: { alert } }) =>
      alert.addressed === addressed && alert.tally === tally,
  );
  if (!packet) {
    packet = createAlertPacket({ ...event.alert, addressed, tally });
    packetsByAlert.set(event.alert, [...packets, packet]);
  }
  return packet;
}
