import { z } from 'zod';
import { id, instant } from '../fields';
import { limits } from '../limits';

const within = ({ min, max }: { min: number; max: number }) =>
  z.int().min(min).max(max);

export const OrgPolicy = z.object({
  forceSharingOnDuty: z.boolean(),
  updateIntervalSec: within(limits.updateIntervalSec),
  staleAfterSec: within(limits.staleAfterSec),
  guestsSeeMap: z.boolean(),
  /** When an unacknowledged alert sounds again. */
  realertAfterSec: within(limits.escalationSec),
  /** When an unacknowledged alert goes out by SMS or e-mail. */
  textAfterSec: within(limits.escalationSec),
  /** Whether that SMS or e-mail may hold the alert's words. */
  textAlertContent: z.boolean(),
});
export type OrgPolicy = z.infer<typeof OrgPolicy>;

export const defaultPolicy: OrgPolicy = {
  forceSharingOnDuty: false,
  updateIntervalSec: 30,
  staleAfterSec: 300,
  guestsSeeMap: false,
  realertAfterSec: 60,
  textAfterSec: 120,
  textAlertContent: false,
};

export const Organization = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  policy: OrgPolicy,
});
export type Organization = z.infer<typeof Organization>;

export const Agency = z.object({
  id,
  orgId: id,
  name: z.string(),
  color: z.string(),
});
export type Agency = z.infer<typeof Agency>;

export const Role = z.enum(['admin', 'member', 'guest']);
export type Role = z.infer<typeof Role>;

const standing = {
  userId: id,
  agencyId: id.nullable(),
  role: Role,
  status: z.enum(['active', 'removed']),
};

export const Membership = z.object({
  id,
  orgId: id,
  orgName: z.string(),
  ...standing,
  joinedAt: instant,
});
export type Membership = z.infer<typeof Membership>;

/** A person as the rest of an organization knows them. */
export const Member = z.object({
  ...standing,
  /** A small number, never reused in the organization, that names them in position batches. */
  slot: z.int(),
  displayName: z.string(),
  callsign: z.string(),
});
export type Member = z.infer<typeof Member>;

export const Invite = z.object({
  code: z.string(),
  orgId: id,
  role: Role.exclude(['admin']),
  conversationId: id.nullable(),
  expiresAt: instant,
  maxUses: z.int(),
  uses: z.int(),
  revoked: z.boolean(),
  link: z.string(),
});
export type Invite = z.infer<typeof Invite>;
