import { z } from 'zod';
import { because, id, instant, line } from '../fields';
import { limits } from '../limits';
import {
  Agency,
  Member,
  Membership,
  Organization,
  OrgPolicy,
  Role,
} from '../records/organization';
import { byId, type Route } from './route';

const named = z.object({ name: line(limits.titleChars) });

export const byUserId = z.object({ userId: id });

const agencyFields = z.object({
  name: line(limits.nameChars),
  color: z
    .string()
    .trim()
    .overwrite(value => value.replace(/^#?/, '#'))
    .refine(
      value => /^#[\da-f]{6}$/i.test(value),
      because('invalid_color', 'A colour is six hex digits, such as #DC2626.'),
    ),
});

export const organizationRoutes = {
  createOrg: {
    method: 'POST',
    path: '/orgs',
    who: 'signed_in',
    summary: 'Create an organization, with the caller as its admin',
    body: named.extend({
      /** A random id that becomes the organization's, so that a repeated request returns the first. */
      clientId: id.optional(),
    }),
    reply: Organization,
  },
  getOrg: {
    method: 'GET',
    path: '/org',
    who: 'participant',
    summary: 'The organization and its policy',
    reply: Organization,
  },
  renameOrg: {
    method: 'PATCH',
    path: '/org',
    who: 'admin',
    summary: 'Rename the organization',
    body: named,
    reply: Organization,
  },
  leaveOrg: {
    method: 'POST',
    path: '/org/leave',
    who: 'participant',
    summary: 'Leave the organization',
  },
  updatePolicy: {
    method: 'PATCH',
    path: '/policy',
    who: 'admin',
    summary: 'Change any part of the policy',
    body: OrgPolicy.partial(),
    reply: OrgPolicy,
  },
  listAgencies: {
    method: 'GET',
    path: '/agencies',
    who: 'participant',
    summary: 'The agencies',
    reply: z.object({ agencies: z.array(Agency) }),
  },
  createAgency: {
    method: 'POST',
    path: '/agencies',
    who: 'admin',
    summary: 'Add an agency',
    body: agencyFields,
    reply: Agency,
  },
  updateAgency: {
    method: 'PATCH',
    path: '/agencies/:id',
    who: 'admin',
    summary: 'Rename or recolour an agency',
    params: byId,
    body: agencyFields.partial(),
    reply: Agency,
  },
  deleteAgency: {
    method: 'DELETE',
    path: '/agencies/:id',
    who: 'admin',
    summary: 'Delete an agency; its members stay, with none',
    params: byId,
  },
  listMembers: {
    method: 'GET',
    path: '/members',
    who: 'admin',
    summary: 'The active members, with how they sign in',
    reply: z.object({
      members: z.array(
        Member.extend({ phoneOrEmail: z.string(), joinedAt: instant }),
      ),
    }),
  },
  updateMember: {
    method: 'PATCH',
    path: '/members/:userId',
    who: 'admin',
    summary: 'Change a role or agency',
    params: byUserId,
    body: z.object({ role: Role, agencyId: id.nullable() }).partial(),
    reply: Membership,
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:userId',
    who: 'admin',
    summary: 'Remove a member',
    params: byUserId,
  },
} as const satisfies Record<string, Route>;
