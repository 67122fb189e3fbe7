import type { ReplyOf, RequestOf, Routes } from '@turnout/contract';
import { withMemberships } from '../../stores/sessionStore';
import type { Context } from '../context';
import type { Sync } from '../sync';

/** Changes to the user's own profile and memberships, which need the server at hand. */
export class Account {
  constructor(
    private readonly context: Context,
    private readonly sync: Sync,
  ) {}

  async updateProfile(body: RequestOf<Routes['updateMe']>['body']) {
    this.adopt(await this.context.api.updateMe({ body }));
  }

  async setAlertPhone(phone: string, code: string) {
    this.adopt(await this.context.api.setPhone({ body: { phone, code } }));
  }

  async removeAlertPhone() {
    this.adopt(await this.context.api.removePhone());
  }

  /** A retry with the same `clientId` creates no second organization. */
  async createOrg(name: string, clientId?: string) {
    const org = await this.context.api.createOrg({ body: { name, clientId } });
    this.adopt(await this.context.api.getMe(), org.id);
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

  /** Duty goes on where it was started. */
  switchOrg(orgId: string) {
    this.context.stores.session.setState(({ memberships }) =>
      withMemberships(memberships, orgId),
    );
  }

  private adopt(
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
