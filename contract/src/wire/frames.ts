import { z } from 'zod';
import { id } from '../fields';
import type { Fix, UnitFix } from '../records/duty';
import { socketRouteNames } from '../routes';
import { Resume, Watch, type SyncFrame } from './sync';

export const socketPath = '/socket';

export const closeCodes = {
  /** The server is stopping: come back after a random wait. */
  restarting: 1012,
  overloaded: 1013,
  malformed: 4400,
  /** The access token was refused, or the sign-in ended. A refresh tells which. */
  unauthorized: 4401,
  silent: 4408,
  tooFast: 4429,
} as const;

/**
 * A client pings once it has not sent, or not heard, anything for `pingMs`.
 * Either side gives a link up after hearing nothing for `deadMs`.
 */
export const heartbeat = (lowBandwidth: boolean) =>
  lowBandwidth
    ? { pingMs: 100_000, deadMs: 125_000 }
    : { pingMs: 25_000, deadMs: 55_000 };

export const ClientJsonFrame = z.discriminatedUnion('t', [
  /** Must come first. Browsers cannot set a socket's headers, so the token travels here. */
  Resume.extend({ t: z.literal('hello'), token: z.string().max(2000) }),
  z.object({ t: z.literal('mode'), lowBandwidth: z.boolean() }),
  z.object({ t: z.literal('watch'), watch: Watch.nullable() }),
  z.object({ t: z.literal('typing'), orgId: id, conversationId: id }),
  /** An HTTP route, without the cost of a new connection. */
  z.object({
    t: z.literal('call'),
    callId: z.int().min(0),
    route: z.enum(socketRouteNames),
    orgId: id,
    body: z.unknown(),
  }),
]);

export type ClientFrame =
  | z.infer<typeof ClientJsonFrame>
  /** For the organization in which the person is on duty. */
  | { t: 'fix'; fix: Fix }
  | { t: 'ping' }
  /** Answers, in order, each frame that asked for it. */
  | { t: 'confirm' };

export type ServerFrame =
  | SyncFrame
  | { t: 'reply'; callId: number; status: number; body?: unknown }
  | { t: 'typing'; conversationId: string; userId: string }
  | { t: 'receipt'; conversationId: string; userId: string; seq: number }
  | { t: 'positions'; watchId: number; fixes: UnitFix[] }
  | { t: 'pong'; now: number };
