import { z } from 'zod';
import { prose } from '../fields';

/** No 0, O, 1, I or L, which are misread, and no 5, S, 8, B, 2, Z, U or V, which are miswritten. */
export const inviteAlphabet = 'ACDEFGHJKMNPQRTWXY34679';

export const invitePath = (code: string) => `/join/${code}`;

/** Keeps only letters and digits, in upper case. */
const normalizeCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();

// Mail gateways wrap a link in their own URL, which percent-encodes its slashes.
const inviteLinkPattern = /(?:\/|%2F)join(?:\/|%2F)([a-z\d-]+)/i;

/** The invite code in whatever was typed, pasted or scanned: a code, or a whole link. */
export const readInviteCode = (typed: string): string =>
  normalizeCode(inviteLinkPattern.exec(typed)?.[1] ?? typed);

export const inviteCode = prose(500).overwrite(readInviteCode);

export const oneTimeCode = z.string().max(50).overwrite(normalizeCode);
