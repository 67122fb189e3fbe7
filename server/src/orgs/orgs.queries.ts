import type { Agency, Organization } from '@turnout/contract';
import { eq } from 'drizzle-orm';
import { only, type Queryable } from '../database/database';
import { agencies, organizations } from './orgs.tables';

export const toOrganization = ({
  id,
  name,
  policy,
  createdAt,
}: typeof organizations.$inferSelect): Organization => ({
  id,
  name,
  policy,
  createdAt: createdAt.toISOString(),
});

export const readOrganization = async (db: Queryable, orgId: string) =>
  toOrganization(
    only(
      await db.select().from(organizations).where(eq(organizations.id, orgId)),
    ),
  );

export const readAgencies = (db: Queryable, orgId: string): Promise<Agency[]> =>
  db
    .select()
    .from(agencies)
    .where(eq(agencies.orgId, orgId))
    .orderBy(agencies.name);

export async function findAgency(
  db: Queryable,
  orgId: string,
  id: string | null,
) {
  return id
    ? (await readAgencies(db, orgId)).find(agency => agency.id === id)
    : undefined;
}
