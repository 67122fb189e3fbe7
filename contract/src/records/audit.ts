import { z } from 'zod';
import { id, instant } from '../fields';

export const auditActions = {
  invite: ['invite_created', 'invite_revoked'],
  member: [
    'member_joined',
    'member_left',
    'member_removed',
    'role_changed',
    'agency_changed',
  ],
  policy: [
    'org_created',
    'org_renamed',
    'policy_changed',
    'agency_saved',
    'agency_deleted',
  ],
  duty: ['duty_started', 'duty_ended', 'sharing_changed', 'status_changed'],
  alert: [
    'alert_sent',
    'alert_acknowledged',
    'alert_ended',
    'roll_call_started',
    'roll_call_answered',
    'roll_call_ended',
  ],
  mayday: ['mayday_raised', 'mayday_acknowledged', 'mayday_cleared'],
  export: ['exported'],
} as const;

export const AuditCategory = z.enum(
  Object.keys(auditActions) as (keyof typeof auditActions)[],
);
export type AuditCategory = z.infer<typeof AuditCategory>;

export const AuditAction = z.enum(Object.values(auditActions).flat());
export type AuditAction = z.infer<typeof AuditAction>;

/** Names are as they were at the time. No entry holds a position. */
export const AuditEntry = z.object({
  id: z.int(),
  at: instant,
  category: AuditCategory,
  action: AuditAction,
  actorId: id.nullable(),
  actorName: z.string(),
  subjectId: id.nullable(),
  subjectName: z.string().nullable(),
  detail: z.record(
    z.string(),
    z.union([z.string(), z.number(), z.boolean(), z.null()]),
  ),
});
export type AuditEntry = z.infer<typeof AuditEntry>;
