import { z } from 'zod';
import { Resume, Watch } from '../wire/sync';
import type { Route } from './route';

export const eventRoutes = {
  poll: {
    method: 'POST',
    path: '/events/poll',
    who: 'signed_in',
    summary: 'What the socket would deliver, for where it cannot open',
    body: Resume.extend({
      /** How long the server may hold the request while there is nothing new. */
      waitMs: z.int().min(0).max(100_000),
      /** About how many bytes of frames the reply may hold. Alerts are not held back. */
      budgetBytes: z.int().min(200).max(1_000_000),
      /** `since` is the last reply's `positionsUpTo`, or 0 for every fix. */
      watch: Watch.extend({ since: z.number().min(0) }).nullable(),
    }),
    reply: z.object({
      /** The socket's frames, each in base64. */
      frames: z.array(z.base64()),
      positionsUpTo: z.number(),
    }),
  },
} as const satisfies Record<string, Route>;
