import { z } from 'zod';
import { id, instant } from '../fields';
import { LocationFix } from './duty';
import { Pin } from './message';

export const RollCallAnswer = z.enum(['ok', 'need_help']);
export type RollCallAnswer = z.infer<typeof RollCallAnswer>;

/** How far an alert has got. Of two tallies, the higher revision is the newer. */
export const Tally = z.object({
  revision: z.int(),
  recipients: z.int(),
  /** Recipients whose device has it, acknowledged or not. */
  reached: z.int(),
  acknowledged: z.int(),
  needHelp: z.int(),
  /** For a mayday, the names of those who acknowledged it. */
  acknowledgedBy: z.array(z.string()),
});
export type Tally = z.infer<typeof Tally>;

/**
 * Whatever sounds until it is answered, as one person sees it. It arrives ahead
 * of everything else, so it holds all that its screen shows.
 */
export const Alert = z.object({
  /** For a critical alert, the id of its message. */
  id,
  orgId: id,
  kind: z.enum(['critical', 'mayday', 'roll_call']),
  conversationId: id.nullable(),
  senderId: id,
  senderName: z.string(),
  senderCallsign: z.string(),
  text: z.string(),
  pin: Pin.nullable(),
  createdAt: instant,
  sentAt: instant,
  endedAt: instant.nullable(),
  /** Only for its sender and for admins. */
  tally: Tally.nullable(),
  /** Whether this person is a recipient. */
  addressed: z.boolean(),
  ackAt: instant.nullable(),
  answer: RollCallAnswer.nullable(),
});
export type Alert = z.infer<typeof Alert>;

export const Acknowledgement = z.object({
  /** The alert's id. */
  messageId: id,
  userId: id,
  ackAt: instant,
  answer: RollCallAnswer.nullable(),
});
export type Acknowledgement = z.infer<typeof Acknowledgement>;

export const RosterEntry = z.object({
  userId: id,
  displayName: z.string(),
  callsign: z.string(),
  state: z.enum(['acknowledged', 'reached', 'not_reached']),
  reachedAt: instant.nullable(),
  ackAt: instant.nullable(),
  /** When an SMS or e-mail went out to them. */
  textedAt: instant.nullable(),
  answer: RollCallAnswer.nullable(),
  /** In a roll call, their latest fix. */
  fix: LocationFix.nullable(),
});
export type RosterEntry = z.infer<typeof RosterEntry>;
