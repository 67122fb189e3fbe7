import { StackActions, type NavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Sidebar } from '../components/desk/Sidebar';
import type { SidebarItem } from '../components/desk/SidebarLink';
import { useUnreadCount } from '../hooks/useConversations';
import { useIsAdmin, useSeesMap } from '../hooks/useOrg';
import {
  adminSections,
  getSectionAction,
  sectionTitleKeys,
  type DeskSection,
} from './deskRoutes';
import { tabPaths } from './linking';
import { stackScreens } from './stackScreens';

const adminIcons = {
  Members: 'groups',
  Invites: 'person-add',
  Agencies: 'local-police',
  Policy: 'policy',
  Records: 'history',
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
      label: t(sectionTitleKeys[section]),
      icon: adminIcons[section],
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
