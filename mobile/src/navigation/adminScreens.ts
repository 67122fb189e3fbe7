import { AgenciesScreen } from '../screens/admin/AgenciesScreen';
import { InvitesScreen } from '../screens/admin/InvitesScreen';
import { MemberScreen } from '../screens/admin/MemberScreen';
import { MembersScreen } from '../screens/admin/MembersScreen';
import { PolicyScreen } from '../screens/admin/PolicyScreen';

export const adminScreens = {
  Invites: { component: InvitesScreen, path: 'admin/invites' },
  Members: { component: MembersScreen, path: 'admin/members' },
  Member: { component: MemberScreen, path: 'admin/members/:userId' },
  Agencies: { component: AgenciesScreen, path: 'admin/agencies' },
  Policy: { component: PolicyScreen, path: 'admin/policy' },
};
