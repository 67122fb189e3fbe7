import { z } from 'zod';
import { instant } from '../fields';
import { DutyState, FixReport, Unit, UnitStatus } from '../records/duty';
import { byUserId } from './organization';
import type { Route } from './route';

export const dutyRoutes = {
  setDuty: {
    method: 'PUT',
    path: '/duty',
    who: 'participant',
    summary: 'Go on or off duty; going on makes this the reporting device',
    body: z.object({
      onDuty: z.boolean(),
      sharing: z.boolean(),
      /**
       * The newest `changedAt` of the person's duty, in any organization, that the
       * device knew; null if it knew none. If someone else has made a later change,
       * this one is refused with `duty_changed`.
       */
      seenAt: instant.nullish(),
    }),
    reply: DutyState,
  },
  setStatus: {
    method: 'PUT',
    path: '/duty/status',
    who: 'participant',
    summary: 'Set the unit status, while on duty',
    body: z.object({
      status: UnitStatus,
      /** When it was chosen. One older than the present status changes nothing. */
      at: instant.optional(),
    }),
    reply: DutyState,
  },
  endMemberDuty: {
    method: 'DELETE',
    path: '/members/:userId/duty',
    who: 'admin',
    summary: 'Set a member off duty',
    params: byUserId,
  },
  reportFix: {
    method: 'PUT',
    path: '/location',
    who: 'participant',
    summary: 'Report the latest fix',
    body: FixReport,
  },
  listUnits: {
    method: 'GET',
    path: '/map/units',
    who: 'map',
    summary: 'Everyone on duty, with their latest fix',
    reply: z.object({ units: z.array(Unit) }),
  },
} as const satisfies Record<string, Route>;
