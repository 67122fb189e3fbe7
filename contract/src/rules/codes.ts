import { z } from 'zod';
import { prose } from '../fields';

/** No 0, O, 1, I or L, which are misread, and no 5, S, 8, B, 2, Z, U or V, which are miswritten. */
export const inviteAlphabet = 'ACDEFGHJKMNPQRTWXY34679';

export const invitePath = (code: string) => `/join/${code}`;

/** A code as typed, less its spaces and dashes. */
export const tidyCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f\u2010-\u2015\u2212._-]/g, '')
    .toUpperCase();

/** The invite code in whatever was typed, pasted or scanned: a code, or a whole link. */
export const readInviteCode = (typed: string): string =>
  tidyCode(/\/join\/([a-z\d-]+)/i.exec(typed)?.[1] ?? typed);

export const inviteCode = prose(500).overwrite(readInviteCode);

export const oneTimeCode = z.string().max(50).overwrite(tidyCode);
