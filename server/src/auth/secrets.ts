import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../settings/settings';

/** An HMAC under TOKEN_SECRET. The first of `parts` names the purpose, for domain separation. */
export const keyedHash = (settings: Settings, ...parts: (string | number)[]) =>
  createHmac('sha256', settings.TOKEN_SECRET)
    .update(JSON.stringify(parts))
    .digest('base64url');

const digest = (text: string) => createHash('sha256').update(text).digest();

/** A constant-time comparison. */
export const isSameSecret = (a: string, b: string) =>
  timingSafeEqual(digest(a), digest(b));
