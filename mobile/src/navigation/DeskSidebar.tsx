import { StackActions, type NavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Sidebar } from '../components/desk/Sidebar';
import type { SidebarItem } from '../components/desk/SidebarLink';
import { useUnreadCount } from '../hooks/useConversations';
import { useIsAdmin, useSeesMap } from '../hooks/useOrg';
import {
  adminSections,
  getSectionAction,
  type DeskSection,
} from './deskRoutes';
import { tabPaths } from './linking';
import { stackScreens } from './stackScreens';

const adminLinks = {
  Members: { icon: 'groups', labelKey: 'admin.members.title' },
  Invites: { icon: 'person-add', labelKey: 'admin.invites.title' },
  Agencies: { icon: 'local-police', labelKey: 'admin.agencies.title' },
  Policy: { icon: 'policy', labelKey: 'admin.policy.title' },
  Records: { icon: 'history', labelKey: 'admin.records.title' },
} as const;

interface DeskSidebarProps {
  state: NavigationState;
  activeSection: DeskSection;
}

export function DeskSidebar({ state, activeSection }: DeskSidebarProps) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const seesMap = useSeesMap();
  const unreadCount = useUnreadCount();

  const getTabLink = (section: DeskSection, screen: keyof typeof tabPaths) => ({
    href: `/${tabPaths[screen]}`,
    isActive: section === activeSection,
    action: getSectionAction(
      state,
      section,
      StackActions.push('Tabs', { screen }),
    ),
  });

  const items: SidebarItem[] = [
    {
      ...getTabLink('Board', seesMap ? 'Map' : 'Comms'),
      label: t(seesMap ? 'desk.title' : 'common.tabs.Comms'),
      icon: seesMap ? 'space-dashboard' : 'forum',
      unreadCount,
    },
    ...(isAdmin ? adminSections : []).map(section => ({
      label: t(adminLinks[section].labelKey),
      icon: adminLinks[section].icon,
      href: `/${stackScreens[section].path}`,
      isActive: section === activeSection,
      action: getSectionAction(state, section, StackActions.push(section)),
    })),
    {
      ...getTabLink('Settings', 'Settings'),
      label: t('common.tabs.Settings'),
      icon: 'settings',
    },
  ];
  return <Sidebar items={items} />;
}
