import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type NavigationState,
  type Route,
} from '@react-navigation/native';
import { joinScreens, settingsScreens } from './accountScreens';

export const adminSections = [
  'Members',
  'Invites',
  'Agencies',
  'Policy',
  'Records',
] as const;

/** A sidebar entry. `Board` is the map with Comms; each of the others is a full-width page. */
export type DeskSection = 'Board' | 'Settings' | (typeof adminSections)[number];

export const sectionTitleKeys = {
  Board: 'common.tabs.Comms',
  Settings: 'common.tabs.Settings',
  Members: 'admin.members.title',
  Invites: 'admin.invites.title',
  Agencies: 'admin.agencies.title',
  Policy: 'admin.policy.title',
  Records: 'admin.records.title',
} as const;

export function getDeskSection(route: Route<string>): DeskSection {
  const name = getFocusedRouteNameFromRoute(route) ?? route.name;
  if (name === 'Settings' || name in settingsScreens || name in joinScreens) {
    return 'Settings';
  }
  if (name === 'Member') {
    return 'Members';
  }
  return adminSections.find(section => section === name) ?? 'Board';
}

/** Whether the sidebar opens `route` directly, so that it needs no back button. */
export function isSectionRoot(route: Route<string>): boolean {
  return (
    route.name === 'Tabs' ||
    (route.name === getDeskSection(route) && !route.params)
  );
}

/**
 * Pops to `section` if it is in the stack, so that the stack stays bounded, and otherwise returns
 * `pushAction`. The board is restored at its last route, which keeps the open conversation.
 */
export function getSectionAction(
  { routes }: NavigationState,
  section: DeskSection,
  pushAction: NavigationAction,
): NavigationAction {
  const index = routes
    .map(
      route =>
        getDeskSection(route) === section &&
        (section === 'Board' || isSectionRoot(route)),
    )
    .lastIndexOf(true);
  if (index < 0) {
    return pushAction;
  }
  // The router does not handle `pop` on a stack of one route, even with a count of 0.
  return routes.length === 1
    ? StackActions.popTo('Tabs')
    : StackActions.pop(routes.length - 1 - index);
}
