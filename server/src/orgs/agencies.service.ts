import { Injectable } from '@nestjs/common';
import { limits, type Agency } from '@turnout/contract';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { OrgActor } from '../access/actor';
import { Database } from '../database/database';
import { EventLog, type OrgChange } from '../events/event-log';
import { notFound, Refusal } from '../http/refusal';
import { recordAudit } from '../records/audit';
import { findAgency, readAgencies } from './orgs.queries';
import { agencies } from './orgs.tables';

type AgencyFields = Pick<Agency, 'name' | 'color'>;

async function saveAgency(
  { tx, append }: OrgChange,
  agency: Agency,
  actorId: string,
) {
  const { id, orgId, name, color } = agency;
  const others = (await readAgencies(tx, orgId)).filter(
    other => other.id !== id,
  );
  if (others.some(other => other.name.toLowerCase() === name.toLowerCase())) {
    throw new Refusal(
      409,
      'name_taken',
      'Another agency already has this name.',
    );
  }
  if (others.length >= limits.agencies) {
    throw new Refusal(
      409,
      'too_many_agencies',
      `An organization can have at most ${limits.agencies} agencies.`,
    );
  }
  await tx
    .insert(agencies)
    .values(agency)
    .onConflictDoUpdate({ target: agencies.id, set: { name, color } });
  append({ type: 'agency', agency });
  await recordAudit(tx, {
    orgId,
    action: 'agency_saved',
    actorId,
    detail: { name, color },
  });
  return agency;
}

@Injectable()
export class AgenciesService {
  constructor(
    private readonly db: Database,
    private readonly log: EventLog,
  ) {}

  list(orgId: string): Promise<Agency[]> {
    return readAgencies(this.db, orgId);
  }

  create({ orgId, userId }: OrgActor, fields: AgencyFields): Promise<Agency> {
    return this.log.transact(orgId, change =>
      saveAgency(change, { id: randomUUID(), orgId, ...fields }, userId),
    );
  }

  update(
    { orgId, userId }: OrgActor,
    id: string,
    fields: Partial<AgencyFields>,
  ): Promise<Agency> {
    return this.log.transact(orgId, async change => {
      const agency = await findAgency(change.tx, orgId, id);
      if (!agency) {
        throw notFound('agency');
      }
      return saveAgency(change, { ...agency, ...fields }, userId);
    });
  }

  delete({ orgId, userId }: OrgActor, id: string): Promise<void> {
    return this.log.transact(orgId, async ({ tx, append }) => {
      const [agency] = await tx
        .delete(agencies)
        .where(and(eq(agencies.id, id), eq(agencies.orgId, orgId)))
        .returning();
      if (!agency) {
        throw notFound('agency');
      }
      append({ type: 'agency_deleted', agencyId: id });
      await recordAudit(tx, {
        orgId,
        action: 'agency_deleted',
        actorId: userId,
        detail: { name: agency.name },
      });
    });
  }
}
