import { BroadcastScreen } from '../screens/alerts/BroadcastScreen';
import { RollCallScreen } from '../screens/alerts/RollCallScreen';
import { RosterScreen } from '../screens/alerts/RosterScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';

export const alertScreens = {
  Broadcast: { component: BroadcastScreen, path: 'comms/broadcast' },
  RollCall: { component: RollCallScreen, path: 'comms/roll-call' },
  Roster: { component: RosterScreen, path: 'comms/alerts/:alertId' },
  Records: { component: RecordsScreen, path: 'admin/records' },
};
