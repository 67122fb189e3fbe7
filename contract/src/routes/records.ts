import { z } from 'zod';
import { id, instant } from '../fields';
import { AuditCategory, AuditEntry } from '../records/audit';
import { byId, pageLimit, type Route } from './route';

/** From `from` up to, but not including, `to`. */
const period = z.object({ from: instant.optional(), to: instant.optional() });

const trailFilter = period.extend({
  category: AuditCategory.optional(),
  /** Entries by or about this person. */
  userId: id.optional(),
});

export const recordRoutes = {
  listAudit: {
    method: 'GET',
    path: '/audit',
    who: 'admin',
    summary: 'The audit trail, newest first',
    query: trailFilter.extend({
      before: z.coerce.number<number>().int().min(0).optional(),
      limit: pageLimit,
    }),
    reply: z.object({ entries: z.array(AuditEntry), hasMore: z.boolean() }),
  },
  exportAudit: {
    method: 'GET',
    path: '/exports/audit',
    who: 'admin',
    summary: 'The audit trail as CSV',
    query: trailFilter,
    file: 'download',
  },
  exportRoster: {
    method: 'GET',
    path: '/exports/alerts/:id',
    who: 'admin',
    summary: 'The roster of an alert as CSV',
    params: byId,
    file: 'download',
  },
  exportConversation: {
    method: 'GET',
    path: '/exports/conversations/:id',
    who: 'admin',
    summary: 'A conversation of the caller as CSV, or as ZIP with attachments',
    params: byId,
    query: period.extend({ format: z.enum(['csv', 'zip']).default('csv') }),
    file: 'download',
  },
} as const satisfies Record<string, Route>;
