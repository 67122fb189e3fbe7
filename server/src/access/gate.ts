import { Injectable } from '@nestjs/common';
import type { Audience } from '@turnout/contract';
import { signedOut, TokenService } from '../auth/token.service';
import { Database } from '../database/database';
import { Refusal } from '../http/refusal';
import type { Actor, OrgActor } from './actor';
import { notAMember, requireAudience, type OrgAudience } from './audiences';
import { createSignInLoader, type SignInLoader } from './sign-in-loader';

/** Decides, from the database as it is now, whether a caller may use a route. */
@Injectable()
export class Gate {
  private readonly signIns: SignInLoader;

  constructor(
    db: Database,
    private readonly tokens: TokenService,
  ) {
    this.signIns = createSignInLoader(db);
  }

  /** Whose access token this is, provided that its sign-in has not ended. */
  async identify(accessToken: string): Promise<Actor> {
    return this.admit(
      'signed_in',
      await this.tokens.verifyAccessToken(accessToken),
    );
  }

  /** `orgId` may be left out by someone who has exactly one organization. */
  admit(who: OrgAudience, deviceId: string, orgId?: string): Promise<OrgActor>;
  admit(who: Audience, deviceId: string, orgId?: string): Promise<Actor>;
  async admit(who: Audience, deviceId: string, orgId?: string): Promise<Actor> {
    const rows = await this.signIns.load(deviceId);
    const [signIn] = rows;
    if (!signIn) {
      throw signedOut();
    }

    const actor = { userId: signIn.userId, deviceId };
    if (who === 'anyone' || who === 'signed_in') {
      return actor;
    }
    if (!orgId && rows.length > 1) {
      throw new Refusal(
        400,
        'org_required',
        'You belong to several organizations. Name one in the X-Org-Id header.',
      );
    }
    const row = orgId
      ? rows.find(({ membership }) => membership?.orgId === orgId)
      : signIn;
    if (!row?.membership || !row.policy) {
      throw notAMember();
    }
    const member: OrgActor = {
      policy: row.policy,
      ...actor,
      ...row.membership,
    };
    requireAudience(who, member);
    return member;
  }
}
