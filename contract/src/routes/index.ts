import { accountRoutes } from './account';
import { alertRoutes } from './alerts';
import { conversationRoutes } from './conversations';
import { dutyRoutes } from './duty';
import { eventRoutes } from './events';
import { inviteRoutes } from './invites';
import { mediaRoutes } from './media';
import { organizationRoutes } from './organization';
import { recordRoutes } from './records';

/** The one table from which the server's guards and OpenAPI, and the app's calls, are made. */
export const routes = {
  ...accountRoutes,
  ...organizationRoutes,
  ...inviteRoutes,
  ...dutyRoutes,
  ...conversationRoutes,
  ...mediaRoutes,
  ...alertRoutes,
  ...recordRoutes,
  ...eventRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

/** What an outbox sends. Each takes only a body, is safe to repeat, and also works over the socket. */
export const socketRouteNames = [
  'sendMessage',
  'openConversation',
  'markRead',
  'setMuted',
  'setDuty',
  'setStatus',
  'acknowledge',
  'confirmReached',
  'endAlert',
  'raiseMayday',
  'clearMayday',
  'startRollCall',
] as const satisfies readonly RouteName[];

export type SocketRouteName = (typeof socketRouteNames)[number];
