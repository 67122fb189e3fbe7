import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
  type Route,
  type RouteProp,
} from '@react-navigation/native';
import { takeRightWhile } from 'es-toolkit';
import type { StackParams } from '../types/navigation';

/** Chromium keeps 50 history entries, and cannot go back to a route beyond them. */
export const maxStackLength = 40;

export const isConversationRoute = (
  route: Route<string> | undefined,
): route is RouteProp<StackParams, 'Conversation'> =>
  route?.name === 'Conversation';

/**
 * Opens a conversation as a new route, because React Navigation adds a browser history entry only
 * when the stack grows. At `maxStackLength`, the stack starts again from the tabs.
 */
export function getPushConversationAction(
  state: NavigationState,
  conversationId: string,
): NavigationAction {
  const params = { conversationId };
  const topRoute = state.routes.at(-1);
  if (
    isConversationRoute(topRoute) &&
    topRoute.params.conversationId === conversationId
  ) {
    return CommonActions.setParams(params);
  }
  if (state.routes.length < maxStackLength) {
    return StackActions.push('Conversation', params);
  }
  return CommonActions.reset({
    routes: [{ name: 'Tabs' }, { name: 'Conversation', params }],
  });
}

/** Closes the open conversation together with those that it replaced. */
export const getCloseConversationAction = ({ routes }: NavigationState) =>
  StackActions.pop(takeRightWhile(routes, isConversationRoute).length);
