import { apiOf, createOrg, join, signIn, type Person } from '../../support/api';
import {
  openGroup,
  removeMember,
  send,
  sendAlert,
  upload,
} from '../../support/comms';
import type { TestServer } from '../../support/server';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** The columns of the access tables. `otherAdmin` administers another organization. */
export const authenticatedCallers = [
  'admin',
  'member',
  'guest',
  'removed',
  'otherAdmin',
] as const;
export const callers = [...authenticatedCallers, 'anonymous'] as const;
export type Caller = (typeof callers)[number];

const onePixelPng = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/**
 * Creates an organization with one record of each type. The guest is in `guestGroup` but not
 * in `staffGroup`. The removed member was in both, and was a recipient of `alert`.
 */
export async function createFixture(
  server: TestServer,
  beforeRemoval?: (removed: Person) => Promise<unknown>,
) {
  const { org, admin, members, guests } = await createOrg(server, {
    members: 3,
    guests: 1,
  });
  const [member, secondMember, removed] = members as [Person, Person, Person];
  const guest = guests[0]!;
  const secondAdmin = await join(admin, await signIn(server), {
    role: 'admin',
  });
  const otherAdmin = (await createOrg(server, { name: 'Harbor Patrol' })).admin;

  const staffGroup = await openGroup(admin, [secondAdmin, ...members]);
  const guestGroup = await openGroup(admin, [guest, ...members]);
  const attachment = await upload(
    secondMember,
    onePixelPng,
    'scene.png',
    'image/png',
  );
  await send(secondMember, staffGroup, null, { kind: 'photo', attachment });
  const alert = await sendAlert(secondAdmin, 'Evacuate');
  await beforeRemoval?.(removed);
  await removeMember(admin, removed);

  return {
    server,
    org,
    admin,
    member,
    guest,
    removed,
    otherAdmin,
    anonymous: apiOf(server),
    secondAdmin,
    secondMember,
    staffGroup,
    guestGroup,
    alert,
    photo: { id: attachment.url.split('/').at(-1)! },
  };
}
