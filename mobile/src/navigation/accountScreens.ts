import { CreateOrgScreen } from '../screens/join/CreateOrgScreen';
import { JoinScreen } from '../screens/join/JoinScreen';
import { ScanInviteScreen } from '../screens/join/ScanInviteScreen';
import { AlertPhoneScreen } from '../screens/settings/AlertPhoneScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { OrganizationsScreen } from '../screens/settings/OrganizationsScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { ReadinessScreen } from '../screens/settings/ReadinessScreen';

/** All that someone with no organization has. The first is where they start. */
export const joinScreens = {
  Join: { component: JoinScreen, path: 'join/:code?' },
  ScanInvite: { component: ScanInviteScreen, path: 'scan' },
  CreateOrg: { component: CreateOrgScreen, path: 'new-organization' },
};

export const settingsScreens = {
  Profile: { component: ProfileScreen, path: 'settings/profile' },
  AlertPhone: { component: AlertPhoneScreen, path: 'settings/phone' },
  Organizations: {
    component: OrganizationsScreen,
    path: 'settings/organizations',
  },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    path: 'settings/notifications',
  },
  Readiness: { component: ReadinessScreen, path: 'settings/readiness' },
  Devices: { component: DevicesScreen, path: 'settings/devices' },
};
