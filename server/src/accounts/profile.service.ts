import { Injectable } from '@nestjs/common';
import type { InputOf, Routes, ServerInfo } from '@turnout/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { Gate } from '../access/gate';
import { mayCreateOrg } from '../access/org-creators';
import { Database, type Queryable } from '../database/database';
import { DeliveryService } from '../delivery/delivery.service';
import { EventLog, type ChangeOptions } from '../events/event-log';
import { appendMemberEvent } from '../members/member-changes';
import { MembersService } from '../members/members.service';
import { Settings } from '../settings/settings';
import {
  readAccount,
  readOwnMemberships,
  readUser,
  type Account,
} from './accounts.queries';
import { users } from './accounts.tables';

type ProfileChange = InputOf<Routes['updateMe']>['body'];

@Injectable()
export class ProfileService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly delivery: DeliveryService,
    private readonly gate: Gate,
    private readonly log: EventLog,
    private readonly members: MembersService,
  ) {}

  read(userId: string): Promise<Account> {
    return readAccount(this.db, userId);
  }

  async readServerInfo(userId: string): Promise<ServerInfo> {
    const { phoneOrEmail } = await readUser(this.db, userId);
    return {
      mapTileUrl: this.settings.MAP_TILE_URL ?? null,
      mapAttribution: this.settings.MAP_ATTRIBUTION ?? null,
      sms: this.delivery.canSendSms,
      mayCreateOrg: mayCreateOrg(this.settings, phoneOrEmail),
    };
  }

  /** The name and callsign are the same in every organization. The agency is that of `orgId`. */
  async update(
    { userId, deviceId }: Actor,
    orgId: string | undefined,
    { agencyId, ...names }: ProfileChange,
  ): Promise<Account> {
    const [firstMembership] = await readOwnMemberships(this.db, userId);
    if (agencyId || (agencyId === null && firstMembership)) {
      const member = await this.gate.admit('participant', deviceId, orgId);
      await this.members.update(member, userId, { agencyId });
    }
    if (Object.keys(names).length > 0) {
      await this.rename(userId, names, firstMembership?.orgId);
    }
    return this.read(userId);
  }

  /** Commits the change with its event in `firstOrgId`, then appends an event in each other organization. */
  private async rename(
    userId: string,
    names: Omit<ProfileChange, 'agencyId'>,
    firstOrgId?: string,
  ) {
    const save = (db: Queryable) =>
      db.update(users).set(names).where(eq(users.id, userId));
    const publishMember = (orgId: string, options?: ChangeOptions) =>
      this.log.transact(
        orgId,
        change => appendMemberEvent(change, userId),
        options,
      );

    await (firstOrgId
      ? publishMember(firstOrgId, { prepare: save })
      : save(this.db));
    for (const { orgId } of await readOwnMemberships(this.db, userId)) {
      if (orgId !== firstOrgId) {
        await publishMember(orgId);
      }
    }
  }
}
