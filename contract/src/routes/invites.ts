import { z } from 'zod';
import { id, instant } from '../fields';
import { limits } from '../limits';
import { Invite, Membership } from '../records/organization';
import { inviteCode } from '../rules/codes';
import type { Route } from './route';

const withCode = z.object({ code: inviteCode });

export const inviteRoutes = {
  createInvite: {
    method: 'POST',
    path: '/invites',
    who: 'admin',
    summary: 'Create an invite',
    body: z.object({
      role: Invite.shape.role,
      conversationId: id.nullish(),
      expiresAt: instant.optional(),
      maxUses: z.int().min(1).max(limits.inviteUses).optional(),
    }),
    reply: Invite,
  },
  listInvites: {
    method: 'GET',
    path: '/invites',
    who: 'admin',
    summary: 'The invites that can still be used, newest first',
    reply: z.object({
      invites: z.array(
        Invite.extend({ conversationTitle: z.string().nullable() }),
      ),
    }),
  },
  previewInvite: {
    method: 'POST',
    path: '/invites/preview',
    who: 'signed_in',
    summary: 'What accepting an invite would grant',
    body: withCode,
    reply: Invite.pick({ code: true, orgId: true, role: true }).extend({
      orgName: z.string(),
      conversationTitle: z.string().nullable(),
      alreadyMember: z.boolean(),
    }),
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/accept',
    who: 'signed_in',
    summary: 'Accept an invite',
    body: withCode,
    reply: Membership,
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/invites/:code',
    who: 'admin',
    summary: 'Revoke an invite',
    params: withCode,
  },
} as const satisfies Record<string, Route>;
