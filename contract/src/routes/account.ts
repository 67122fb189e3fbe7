import { z } from 'zod';
import { id, line } from '../fields';
import { limits } from '../limits';
import { ServerInfo, SignedInDevice, Tokens, User } from '../records/account';
import { Membership } from '../records/organization';
import { oneTimeCode } from '../rules/codes';
import { byId, type Route } from './route';

const identifier = line(limits.identifierChars);
const withRefreshToken = z.object({ refreshToken: z.string().max(500) });
const account = z.object({ user: User, memberships: z.array(Membership) });

export const Profile = z.object({
  displayName: line(limits.nameChars),
  callsign: line(limits.callsignChars, 0),
  agencyId: id.nullable(),
});

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    who: 'anyone',
    summary: 'Send a sign-in code to a phone number or e-mail address',
    body: z.object({ identifier }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    who: 'anyone',
    summary: 'Exchange a sign-in code for tokens',
    body: z.object({
      identifier,
      code: oneTimeCode,
      /** A random id that lets this device, and no other, repeat a verify whose reply was lost. */
      attemptId: id.optional(),
      deviceName: line(limits.nameChars).optional(),
    }),
    reply: Tokens.extend({ ...account.shape, deviceId: id }),
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    who: 'anyone',
    summary: 'Exchange a refresh token for its successor and an access token',
    body: withRefreshToken,
    reply: Tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    who: 'anyone',
    summary: 'End the sign-in of this refresh token, and the duty it reports',
    body: withRefreshToken,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    who: 'signed_in',
    summary: 'The caller and their active memberships',
    reply: account,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    who: 'signed_in',
    summary: 'Change name, callsign or, in one organization, agency',
    body: Profile.partial(),
    reply: account,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    who: 'signed_in',
    summary: 'Delete the account',
  },
  requestPhoneCode: {
    method: 'POST',
    path: '/me/phone/code',
    who: 'signed_in',
    summary: 'Send a code to a number that is to get missed alerts',
    body: z.object({ phone: identifier }),
  },
  setPhone: {
    method: 'PUT',
    path: '/me/phone',
    who: 'signed_in',
    summary: 'Confirm that number',
    body: z.object({ phone: identifier, code: oneTimeCode }),
    reply: account,
  },
  removePhone: {
    method: 'DELETE',
    path: '/me/phone',
    who: 'signed_in',
    summary: 'Remove that number',
    reply: account,
  },
  listDevices: {
    method: 'GET',
    path: '/me/devices',
    who: 'signed_in',
    summary: 'The devices that the caller is signed in on',
    reply: z.object({ devices: z.array(SignedInDevice) }),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/me/devices/:id',
    who: 'signed_in',
    summary: 'Sign one of them out',
    params: byId,
  },
  getServerInfo: {
    method: 'GET',
    path: '/server',
    who: 'signed_in',
    summary: 'What this deployment offers',
    reply: ServerInfo,
  },
} as const satisfies Record<string, Route>;
