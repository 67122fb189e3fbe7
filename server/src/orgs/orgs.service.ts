import { Injectable } from '@nestjs/common';
import {
  defaultPolicy,
  type InputOf,
  type Organization,
  type OrgPolicy,
  type Routes,
} from '@turnout/contract';
import { eq } from 'drizzle-orm';
import { pickBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Actor, OrgActor } from '../access/actor';
import { mayCreateOrg } from '../access/org-creators';
import { requireActiveMembership } from '../access/current-membership';
import { lockUser } from '../accounts/accounts.queries';
import { Database, type Tx } from '../database/database';
import { DutyService } from '../duty/duty.service';
import { EventLog, type OrgChange } from '../events/event-log';
import { Refusal } from '../http/refusal';
import { addMember } from '../members/member-changes';
import { activeIn, selectMembers } from '../members/members.queries';
import { memberships } from '../members/members.tables';
import { recordAudit } from '../records/audit';
import { Settings } from '../settings/settings';
import { readOrganization, toOrganization } from './orgs.queries';
import { organizations } from './orgs.tables';

async function saveOrg(
  change: OrgChange,
  values: Partial<Pick<Organization, 'name' | 'policy'>>,
) {
  await change.tx
    .update(organizations)
    .set(values)
    .where(eq(organizations.id, change.org.id));
  change.append({
    type: 'org',
    org: toOrganization({ ...change.org, ...values }),
  });
}

async function resetGuests({ tx, org, resetRights }: OrgChange) {
  const guests = await selectMembers(tx).where(
    activeIn(org.id, eq(memberships.role, 'guest')),
  );
  await resetRights(guests.map(({ userId }) => userId));
}

@Injectable()
export class OrgsService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly log: EventLog,
    private readonly duty: DutyService,
  ) {}

  create(
    { userId }: Actor,
    { name, clientId }: InputOf<Routes['createOrg']>['body'],
  ): Promise<Organization> {
    const orgId = clientId ?? randomUUID();
    const prepare = async (tx: Tx) => {
      const { phoneOrEmail } = await lockUser(tx, userId);
      if (!mayCreateOrg(this.settings, phoneOrEmail)) {
        throw new Refusal(
          403,
          'org_creation_limited',
          'On this server only certain people may create an organization. Ask for an invite.',
        );
      }
      await tx
        .insert(organizations)
        .values({ id: orgId, name, policy: defaultPolicy })
        .onConflictDoNothing();
    };
    return this.log.transact(
      orgId,
      async change => {
        const isNew = change.org.eventSeq === 0;
        if (isNew) {
          await addMember(change, userId, 'admin');
          await recordAudit(change.tx, {
            orgId,
            action: 'org_created',
            actorId: userId,
            detail: { name },
          });
        } else {
          await requireActiveMembership(change.tx, orgId, userId);
        }
        return toOrganization(change.org);
      },
      { prepare },
    );
  }

  read(orgId: string): Promise<Organization> {
    return readOrganization(this.db, orgId);
  }

  rename({ orgId, userId }: OrgActor, name: string): Promise<Organization> {
    return this.log.transact(orgId, async change => {
      if (name !== change.org.name) {
        await saveOrg(change, { name });
        await recordAudit(change.tx, {
          orgId,
          action: 'org_renamed',
          actorId: userId,
          detail: { from: change.org.name, to: name },
        });
      }
      return toOrganization({ ...change.org, name });
    });
  }

  updatePolicy(
    { orgId, userId }: OrgActor,
    requested: Partial<OrgPolicy>,
  ): Promise<OrgPolicy> {
    return this.log.transact(orgId, async change => {
      const before = change.org.policy;
      const changed = pickBy(requested, (value, key) => value !== before[key]);
      const policy = { ...before, ...changed };
      if (Object.keys(changed).length === 0) {
        return policy;
      }
      await saveOrg(change, { policy });
      await this.duty.applyPolicy(change, policy);
      if ('guestsSeeMap' in changed) {
        await resetGuests(change);
      }
      await recordAudit(change.tx, {
        orgId,
        action: 'policy_changed',
        actorId: userId,
        detail: changed,
      });
      return policy;
    });
  }
}
