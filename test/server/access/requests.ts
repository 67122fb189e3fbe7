import type { RouteName } from '@turnout/contract';
import { randomInt, randomUUID } from 'node:crypto';
import {
  join,
  newAddress,
  signIn,
  type Api,
  type Parts,
} from '../../support/api';
import { byId, openGroup, sendAlert } from '../../support/comms';
import type { Fixture } from './fixture';

type RequestBuilder = (fixture: Fixture, caller: Api) => Parts | Promise<Parts>;

const getTimestamp = () => new Date().toISOString();
const generatePhoneNumber = () => `+1312${randomInt(2_000_000, 10_000_000)}`;
const generateAgency = () => ({ name: randomUUID(), color: '#DC2626' });
const pin = { lat: 41.88, lng: -87.63, label: 'Side C' };
const period = { from: '2020-01-01T00:00:00Z', to: '2999-01-01T00:00:00Z' };

const createAgency = ({ admin }: Fixture) =>
  admin.call('createAgency', { body: generateAgency() });
const targetSecondMember = ({ secondMember }: Fixture) => ({
  params: { userId: secondMember.userId },
});
const targetStaffGroup = ({ staffGroup }: Fixture) => byId(staffGroup);
const startDuty = (caller: Api, { org }: Fixture) =>
  caller.attempt('setDuty', {
    orgId: org.id,
    body: { onDuty: true, sharing: true },
  });

async function prepareInviteCode({ admin }: Fixture) {
  const { code } = await admin.call('createInvite', {
    body: { role: 'guest' },
  });
  return { body: { code } };
}

async function prepareRefreshToken({ server }: Fixture) {
  return { body: { refreshToken: (await signIn(server)).refreshToken } };
}

const requestBuilders: Partial<Record<RouteName, RequestBuilder>> = {
  requestCode: () => ({ body: { identifier: newAddress() } }),
  async verifyCode({ server, anonymous }) {
    const identifier = newAddress();
    await anonymous.call('requestCode', { body: { identifier } });
    const code = await server.inbox.takeCode(identifier);
    return { body: { identifier, code } };
  },
  refresh: prepareRefreshToken,
  signOut: prepareRefreshToken,
  updateMe: async fixture => ({
    body: { agencyId: (await createAgency(fixture)).id },
  }),
  requestPhoneCode: () => ({ body: { phone: generatePhoneNumber() } }),
  async setPhone({ server }, caller) {
    const phone = generatePhoneNumber();
    await caller.attempt('requestPhoneCode', { body: { phone } });
    const sms = server.inbox.letters.find(({ to }) => to === phone);
    return { body: { phone, code: sms?.code } };
  },
  async signOutDevice({ server, member: { identifier } }) {
    return { params: { id: (await signIn(server, { identifier })).deviceId } };
  },

  createOrg: () => ({ body: { name: 'Harbor Patrol' } }),
  renameOrg: () => ({ body: { name: 'Lakeside' } }),
  updatePolicy: () => ({ body: { updateIntervalSec: 20 } }),
  createAgency: () => ({ body: generateAgency() }),
  updateAgency: async fixture => ({
    ...byId(await createAgency(fixture)),
    body: generateAgency(),
  }),
  deleteAgency: async fixture => byId(await createAgency(fixture)),
  updateMember: fixture => ({
    ...targetSecondMember(fixture),
    body: { agencyId: null },
  }),
  async removeMember({ server, admin }) {
    return {
      params: { userId: (await join(admin, await signIn(server))).userId },
    };
  },

  createInvite: ({ guestGroup }) => ({
    body: { role: 'guest', conversationId: guestGroup.id },
  }),
  previewInvite: prepareInviteCode,
  acceptInvite: prepareInviteCode,
  revokeInvite: async fixture => ({
    params: (await prepareInviteCode(fixture)).body,
  }),

  setDuty: () => ({ body: { onDuty: true, sharing: true } }),
  async setStatus(fixture, caller) {
    await startDuty(caller, fixture);
    return { body: { status: 'on_scene' } };
  },
  endMemberDuty: targetSecondMember,
  async reportFix(fixture, caller) {
    await startDuty(caller, fixture);
    return {
      body: {
        lat: 41.88,
        lng: -87.63,
        accuracyM: 5,
        recordedAt: getTimestamp(),
      },
    };
  },

  openConversation: ({ secondMember }) => ({
    body: { type: 'group', title: 'B shift', memberIds: [secondMember.userId] },
  }),
  renameGroup: fixture => ({
    ...targetStaffGroup(fixture),
    body: { title: 'Command' },
  }),
  addToGroup: fixture => ({
    ...targetStaffGroup(fixture),
    body: { memberIds: [fixture.secondMember.userId] },
  }),
  leaveGroup: async ({ secondMember, admin, member }) =>
    byId(await openGroup(secondMember, [admin, member])),
  listMessages: targetStaffGroup,
  listReceipts: targetStaffGroup,
  sendMessage: ({ staffGroup }) => ({
    body: {
      clientId: randomUUID(),
      conversationId: staffGroup.id,
      kind: 'pin',
      pin,
    },
  }),
  markRead: ({ staffGroup }) => ({
    body: { conversationId: staffGroup.id, seq: 1, receipt: true },
  }),
  setMuted: ({ staffGroup }) => ({
    body: { conversationId: staffGroup.id, muted: false },
  }),

  uploadMedia() {
    const body = new FormData();
    body.append('file', new Blob(['Hydrant list']), 'hydrants.txt');
    return { body };
  },
  getMedia: ({ photo }) => byId(photo),
  getThumbnail: ({ photo }) => byId(photo),

  acknowledge: ({ alert }) => ({ body: { messageId: alert.id } }),
  getRoster: ({ alert }) => byId(alert),
  listAlerts: ({ alert }) => ({ query: { before: alert.id } }),
  confirmReached: ({ alert }) => ({ body: { alertId: alert.id } }),
  endAlert: async ({ secondAdmin }) => ({
    body: { alertId: (await sendAlert(secondAdmin, 'Shelter')).id },
  }),
  raiseMayday: () => ({ body: { clientId: randomUUID(), pin } }),
  clearMayday: () => ({ body: { clientId: randomUUID() } }),
  async startRollCall(fixture) {
    await startDuty(fixture.secondMember, fixture);
    return {
      body: { clientId: randomUUID(), conversationId: fixture.staffGroup.id },
    };
  },

  listAudit: () => ({ query: period }),
  exportAudit: () => ({ query: period }),
  exportRoster: ({ alert }) => byId(alert),
  exportConversation: targetStaffGroup,

  poll: ({ org }) => ({
    body: {
      cursors: { [org.id]: { seq: 1, id: 'unknown' } },
      alertIds: [],
      lowBandwidth: false,
      waitMs: 0,
      budgetBytes: 10_000,
      watch: {
        watchId: 1,
        orgId: org.id,
        selectedSlot: null,
        bounds: null,
        since: 0,
      },
    },
  }),
};

/** Creates the records that route `name` needs, and returns a request that can fail only on authorization. */
export const prepareRequest = async (
  name: RouteName,
  fixture: Fixture,
  caller: Api,
): Promise<Parts> => ({
  orgId: fixture.org.id,
  ...(await requestBuilders[name]?.(fixture, caller)),
});
