import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../settings/settings';

/** A hash that only this deployment can make. The first part says what it is for. */
export const keyedHash = (settings: Settings, ...parts: (string | number)[]) =>
  createHmac('sha256', settings.TOKEN_SECRET)
    .update(JSON.stringify(parts))
    .digest('base64url');

const digest = (text: string) => createHash('sha256').update(text).digest();

/** Compares in a time that does not depend on where the two differ. */
export const isSameSecret = (a: string, b: string) =>
  timingSafeEqual(digest(a), digest(b));
