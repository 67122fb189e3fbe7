import { storage } from './storage';

// Android reports "blocked" only as the result of a request; a check cannot tell it from
// "never requested". So that result is stored until the permission is seen granted.

type Permission = 'location' | 'notifications';

const getStorageKey = (permission: Permission) => `blocked:${permission}`;

export const markBlocked = (permission: Permission) =>
  storage.setMany({ [getStorageKey(permission)]: 'true' });

export async function isMarkedBlocked(permission: Permission) {
  const key = getStorageKey(permission);
  return Boolean((await storage.getMany([key]))[key]);
}

/** Reads first, so that the periodic permission check does not write to disk. */
export async function clearBlockedMark(permission: Permission) {
  if (await isMarkedBlocked(permission)) {
    await storage.removeMany([getStorageKey(permission)]);
  }
}
