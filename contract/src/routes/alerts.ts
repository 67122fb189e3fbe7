import { z } from 'zod';
import { id, instant, prose } from '../fields';
import { limits } from '../limits';
import {
  Acknowledgement,
  Alert,
  RollCallAnswer,
  RosterEntry,
} from '../records/alert';
import { agencyIds } from '../records/conversation';
import { Pin } from '../records/message';
import { byId, pageLimit, type Route } from './route';

const withAlertId = z.object({ alertId: id });

export const alertRoutes = {
  acknowledge: {
    method: 'POST',
    path: '/acks',
    who: 'participant',
    summary: 'Acknowledge an alert or mayday, or answer a roll call',
    body: z.object({ messageId: id, answer: RollCallAnswer.optional() }),
    reply: Acknowledgement,
  },
  getRoster: {
    method: 'GET',
    path: '/messages/:id/acks',
    who: 'admin',
    summary: 'Who has an alert; those who need help or are silent come first',
    params: byId,
    reply: z.object({
      alert: Alert,
      acknowledged: z.int(),
      recipients: z.int(),
      roster: z.array(RosterEntry),
    }),
  },
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    who: 'admin',
    summary: 'Alerts, maydays and roll calls, open or ended, newest first',
    query: z.object({ before: id.optional(), limit: pageLimit }),
    reply: z.object({ alerts: z.array(Alert), hasMore: z.boolean() }),
  },
  confirmReached: {
    method: 'POST',
    path: '/alerts/reached',
    who: 'participant',
    summary: 'Report that an alert is on this device',
    body: withAlertId,
  },
  endAlert: {
    method: 'POST',
    path: '/alerts/end',
    who: 'participant',
    summary: 'End an alert as an admin, or clear a mayday as its sender',
    body: withAlertId,
  },
  raiseMayday: {
    method: 'POST',
    path: '/maydays',
    who: 'participant',
    summary: 'Call for help; while one is open, a repeat returns it',
    body: z.object({
      clientId: id,
      pin: Pin.nullish(),
      createdAt: instant.optional(),
    }),
    reply: Alert,
  },
  clearMayday: {
    method: 'POST',
    path: '/maydays/clear',
    who: 'participant',
    summary: 'Clear the mayday that the caller raised with this clientId',
    body: z.object({ clientId: id }),
  },
  startRollCall: {
    method: 'POST',
    path: '/roll-calls',
    who: 'admin',
    summary: 'Ask those on duty in a group, some agencies, or everywhere',
    body: z.object({
      clientId: id,
      conversationId: id.nullish(),
      agencyIds: agencyIds.default([]),
      text: prose(limits.textChars, 0).default(''),
      createdAt: instant.optional(),
    }),
    reply: Alert,
  },
} as const satisfies Record<string, Route>;
