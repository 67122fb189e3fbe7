import type { OrgPolicy, Role } from '@turnout/contract';

/** A signed-in person, on one device. */
export interface Actor {
  userId: string;
  /** The id of the sign-in. */
  deviceId: string;
}

/** That person as an active member of one organization. */
export interface OrgActor extends Actor {
  orgId: string;
  role: Role;
  agencyId: string | null;
  slot: number;
  policy: OrgPolicy;
}
