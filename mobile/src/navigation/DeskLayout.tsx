import type { NavigationState, Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { UrgentStrips } from '../components/alerts/UrgentStrips';
import { ConnectionStrip, IsRootScreenContext } from '../components/common';
import { DeskBoard, type ScreenPlacement } from '../components/desk/DeskBoard';
import { DeskFrame } from '../components/desk/DeskFrame';
import { useIsDesk } from '../hooks/useDesk';
import { useMembership } from '../hooks/useOrg';
import { isConversationRoute } from '../utils/conversationRoutes';
import { getDeskSection, isSectionRoot } from './deskRoutes';
import { DeskSidebar } from './DeskSidebar';

const notices = (
  <>
    <UrgentStrips />
    <ConnectionStrip />
  </>
);

function getPlacement(route: Route<string>): ScreenPlacement {
  if (getDeskSection(route) !== 'Board') {
    return 'page';
  }
  if (route.name === 'Tabs') {
    return 'none';
  }
  return isConversationRoute(route) ? 'conversation' : 'panel';
}

export interface DeskLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/**
 * The signed-in navigator's layout. The phone and the desk share one navigation state and one
 * component tree, so resizing the window keeps every screen and its unsaved input.
 */
export function DeskLayout({ state, children }: DeskLayoutProps) {
  const hasMembership = useMembership() !== undefined;
  const isEnabled = useIsDesk() && hasMembership;
  const route = state.routes[state.index] as Route<string>;

  return (
    <DeskFrame
      isEnabled={isEnabled}
      notices={notices}
      sidebar={
        <DeskSidebar state={state} activeSection={getDeskSection(route)} />
      }
    >
      <DeskBoard
        isEnabled={isEnabled}
        placement={getPlacement(route)}
        conversationId={
          isConversationRoute(route) ? route.params.conversationId : undefined
        }
      >
        <IsRootScreenContext value={isEnabled && isSectionRoot(route)}>
          {children}
        </IsRootScreenContext>
      </DeskBoard>
    </DeskFrame>
  );
}
