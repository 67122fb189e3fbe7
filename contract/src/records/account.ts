import { z } from 'zod';
import { id, instant } from '../fields';

export const User = z.object({
  id,
  /** Empty until the first-run step is done. */
  displayName: z.string(),
  callsign: z.string(),
  phoneOrEmail: z.string(),
  /** A verified number that gets the text for a missed alert. */
  alertPhone: z.string().nullable(),
});
export type User = z.infer<typeof User>;

export const Tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** When the access token ends, by the server's clock. */
  expiresAt: instant,
});
export type Tokens = z.infer<typeof Tokens>;

/** One sign-in. Its id is what other records call `deviceId`. */
export const SignedInDevice = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  lastSeenAt: instant,
  current: z.boolean(),
});
export type SignedInDevice = z.infer<typeof SignedInDevice>;

/** What this deployment offers. */
export const ServerInfo = z.object({
  mapTileUrl: z.string().nullable(),
  mapAttribution: z.string().nullable(),
  sms: z.boolean(),
  mayCreateOrg: z.boolean(),
});
export type ServerInfo = z.infer<typeof ServerInfo>;
