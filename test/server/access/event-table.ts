import type { OrgEvent, RouteName } from '@turnout/contract';
import {
  acknowledge,
  byId,
  endAlert,
  openGroup,
  raiseMayday,
  send,
  sendAlert,
} from '../../support/comms';
import { connect } from '../../support/socket';
import type { Caller, Fixture } from './fixture';
import { prepareRequest } from './requests';

export type Row = [
  scenario: string,
  trigger: (fixture: Fixture) => Promise<unknown>,
  expectedRecipients: Caller[],
];
type Table<Type extends string> = Record<Type, [Row, ...Row[]]>;

const participants: Caller[] = ['admin', 'member', 'guest'];
const staff: Caller[] = ['admin', 'member'];

const callAs =
  (caller: Caller | 'secondMember', name: RouteName) =>
  async (fixture: Fixture) =>
    fixture[caller].attempt(
      name,
      await prepareRequest(name, fixture, fixture[caller]),
    );

async function triggerAlertRepeat({ secondAdmin, server }: Fixture) {
  const { id } = await sendAlert(secondAdmin, 'Flood');
  await server.database.query(
    'update alerts set repeat_at = now(), next_step_at = now() where id = $1',
    [id],
  );
}

async function markStaffMessageRead({
  secondMember,
  member,
  staffGroup,
}: Fixture) {
  const { seq } = await send(secondMember, staffGroup, 'Copy');
  await member.call('markRead', {
    body: { conversationId: staffGroup.id, seq, receipt: true },
  });
}

async function sendTyping({ server, org, secondMember, staffGroup }: Fixture) {
  const socket = await connect(server, secondMember);
  socket.send({ t: 'typing', orgId: org.id, conversationId: staffGroup.id });
}

/** The recipients of each durable event type. No other caller may receive it. */
export const eventTable: Table<OrgEvent['type']> = {
  org: [['on a policy change', callAs('admin', 'updatePolicy'), participants]],
  agency: [['on creation', callAs('admin', 'createAgency'), participants]],
  agency_deleted: [
    ['by an admin', callAs('admin', 'deleteAgency'), participants],
  ],
  member: [
    [
      "of a user in the guest's group",
      callAs('secondMember', 'updateMe'),
      participants,
    ],
    [
      "of a user outside the guest's group",
      ({ secondAdmin }) =>
        secondAdmin.call('updateMe', { body: { callsign: 'DC-2' } }),
      staff,
    ],
  ],
  duty: [
    ['of another member', callAs('secondMember', 'setDuty'), staff],
    ['of the guest', callAs('guest', 'setDuty'), participants],
  ],
  invite: [['on creation', callAs('admin', 'createInvite'), ['admin']]],
  conversation: [
    [
      'of a group without the admin',
      ({ secondMember, member }) => openGroup(secondMember, [member]),
      ['member'],
    ],
    [
      "of the guest's group",
      ({ admin, guestGroup }) =>
        admin.call('renameGroup', {
          ...byId(guestGroup),
          body: { title: 'Mill fire' },
        }),
      participants,
    ],
  ],
  conversation_left: [
    ['of a staff group', callAs('secondMember', 'leaveGroup'), staff],
  ],
  message: [
    [
      "in the guest's group",
      ({ secondMember, guestGroup }) =>
        send(secondMember, guestGroup, 'On scene'),
      participants,
    ],
    ['in a staff group', callAs('secondMember', 'sendMessage'), staff],
    [
      'in a group without the admin',
      async ({ secondMember, member }) =>
        send(
          secondMember,
          await openGroup(secondMember, [member]),
          'Swap shifts?',
        ),
      ['member'],
    ],
    [
      'in a broadcast',
      ({ secondAdmin }) => sendAlert(secondAdmin, 'Storm'),
      staff,
    ],
  ],
  read: [['of the member', markStaffMessageRead, ['member']]],
  mute: [
    [
      'of the guest',
      ({ guest, guestGroup }) =>
        guest.call('setMuted', {
          body: { conversationId: guestGroup.id, muted: true },
        }),
      ['guest'],
    ],
  ],
  alert_tally: [
    ['of a broadcast', callAs('secondMember', 'confirmReached'), ['admin']],
  ],
  ack: [
    ['of another member', callAs('secondMember', 'acknowledge'), ['admin']],
    ['of the member', ({ member, alert }) => acknowledge(member, alert), staff],
  ],
  alert_repeated: [['of a broadcast', triggerAlertRepeat, staff]],
  alert_ended: [
    [
      'of a broadcast',
      ({ secondAdmin, alert }) => endAlert(secondAdmin, alert),
      staff,
    ],
  ],
};

/** The recipients of each frame type that is delivered outside the event log. */
export const frameTable: Table<'positions' | 'typing' | 'receipt' | 'alert'> = {
  positions: [
    ['of another member', callAs('secondMember', 'reportFix'), staff],
  ],
  typing: [['in a staff group', sendTyping, staff]],
  receipt: [
    ['of the member in a staff group', markStaffMessageRead, ['admin']],
  ],
  alert: [
    [
      'in a broadcast',
      ({ secondAdmin }) => sendAlert(secondAdmin, 'Storm'),
      staff,
    ],
    [
      "in the guest's group",
      ({ admin, guestGroup }) => sendAlert(admin, 'Collapse', guestGroup),
      participants,
    ],
    ['of a mayday', ({ member }) => raiseMayday(member), staff],
  ],
};
