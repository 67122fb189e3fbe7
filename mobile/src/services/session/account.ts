import type { ReplyOf, RequestOf, Routes } from '@turnout/contract';
import { withMemberships } from '../../stores/sessionStore';
import type { Context } from '../context';
import type { Sync } from '../sync';

/** Changes the user's profile and memberships. These requests bypass the outbox and fail offline. */
export class Account {
  constructor(
    private readonly context: Context,
    private readonly sync: Sync,
  ) {}

  async updateProfile(body: RequestOf<Routes['updateMe']>['body']) {
    this.storeAccount(await this.context.api.updateMe({ body }));
  }

  async setAlertPhone(phone: string, code: string) {
    this.storeAccount(
      await this.context.api.setPhone({ body: { phone, code } }),
    );
  }

  async removeAlertPhone() {
    this.storeAccount(await this.context.api.removePhone());
  }

  /** A retry with the same `clientId` creates no second organization. */
  async createOrg(name: string, clientId?: string) {
    const org = await this.context.api.createOrg({ body: { name, clientId } });
    this.storeAccount(await this.context.api.getMe(), org.id);
    return org;
  }

  async acceptInvite(code: string) {
    const joined = await this.context.api.acceptInvite({ body: { code } });
    this.sync.keepMembership(joined);
    this.switchOrg(joined.orgId);
    return joined;
  }

  async leaveOrg(orgId: string) {
    this.sync.expectLeaving(orgId, true);
    try {
      await this.context.api.leaveOrg({ orgId });
      this.sync.forgetOrg(orgId);
    } finally {
      this.sync.expectLeaving(orgId, false);
    }
  }

  /** Does not affect the current shift. */
  switchOrg(orgId: string) {
    this.context.stores.session.setState(({ memberships }) =>
      withMemberships(memberships, orgId),
    );
  }

  private storeAccount(
    { user, memberships }: ReplyOf<Routes['getMe']>,
    orgId?: string,
  ) {
    this.context.stores.session.setState(session =>
      session.user?.id === user.id
        ? {
            user,
            ...withMemberships(memberships, orgId ?? session.activeOrgId),
          }
        : session,
    );
  }
}
