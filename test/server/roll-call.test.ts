import { randomUUID } from 'node:crypto';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {
  advanceEscalation,
  createAgency,
  startRollCall,
} from '../support/alerts';
import { createOrg } from '../support/api';
import {
  acknowledge,
  confirmReached,
  endAlert,
  openGroup,
  refusal,
  rosterOf,
} from '../support/comms';
import { startServer } from '../support/server';
import { connect } from '../support/socket';
import { setDuty } from '../support/units';

let server, admin, fireUnit, policeUnit, medicUnit, offDutyMember, guest;
let fireId, policeId;

beforeAll(async () => {
  server = await startServer();
  const org = await createOrg(server, { members: 4, guests: 1 });
  admin = org.admin;
  [fireUnit, policeUnit, medicUnit, offDutyMember] = org.members;
  [guest] = org.guests;
  fireId = await createAgency(admin, 'Fire', [fireUnit, offDutyMember]);
  policeId = await createAgency(admin, 'Police', [policeUnit]);
  for (const person of [admin, fireUnit, policeUnit, medicUnit, guest]) {
    await setDuty(person, true);
  }
});
afterAll(() => server.stop());

const getUserIds = people => people.map(({ userId }) => userId);

const fetchRosterIds = async rollCall =>
  getUserIds((await rosterOf(admin, rollCall)).roster);

describe('starting a roll call', () => {
  test('asks every on-duty member except its sender', async () => {
    expect(await fetchRosterIds(await startRollCall(admin))).toEqual(
      getUserIds([fireUnit, policeUnit, medicUnit]),
    );
  });

  test('for agencies asks only their on-duty members', async () => {
    const rollCall = await startRollCall(admin, {
      agencyIds: [fireId, policeId],
    });
    expect(await fetchRosterIds(rollCall)).toEqual(
      getUserIds([fireUnit, policeUnit]),
    );
  });

  test('in a group asks its on-duty members and guests', async () => {
    const group = await openGroup(admin, [medicUnit, offDutyMember, guest]);
    const rollCall = await startRollCall(admin, { conversationId: group.id });
    expect(await fetchRosterIds(rollCall)).toEqual(
      getUserIds([guest, medicUnit]),
    );
  });

  test('delivers the question to connected recipients', async () => {
    const socket = await connect(server, fireUnit);
    const { id } = await startRollCall(admin, { text: 'All out?' });
    await expect
      .poll(() => socket.of('alert').at(-1)?.alert)
      .toMatchObject({
        id,
        kind: 'roll_call',
        text: 'All out?',
        addressed: true,
      });
  });

  test('twice with one clientId returns the first', async () => {
    const clientId = randomUUID();
    const first = await startRollCall(admin, { clientId });
    expect(await startRollCall(admin, { clientId })).toEqual(first);
  });

  test('as a member is refused', async () => {
    await expect(startRollCall(fireUnit)).rejects.toMatchObject(
      refusal(403, 'admin_only'),
    );
  });

  test('in a group that the admin is not in is refused', async () => {
    const { id: conversationId } = await openGroup(fireUnit, [policeUnit]);
    await expect(
      startRollCall(admin, { conversationId }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('with nobody on duty is refused', async () => {
    const { id: conversationId } = await openGroup(admin, [offDutyMember]);
    await expect(
      startRollCall(admin, { conversationId }),
    ).rejects.toMatchObject(refusal(400, 'empty_audience'));
  });
});

describe('answering a roll call', () => {
  test("updates the admin's tally live", async () => {
    const rollCall = await startRollCall(admin);
    const socket = await connect(server, admin);
    await acknowledge(fireUnit, rollCall, 'ok');
    await acknowledge(policeUnit, rollCall, 'need_help');
    await expect
      .poll(() => socket.events('ack').at(-1)?.tally)
      .toMatchObject({ recipients: 3, acknowledged: 2, needHelp: 1 });
  });

  test('again replaces the first answer', async () => {
    const rollCall = await startRollCall(admin);
    await acknowledge(fireUnit, rollCall, 'need_help');
    await acknowledge(fireUnit, rollCall, 'ok');
    expect((await rosterOf(admin, rollCall)).alert.tally).toMatchObject({
      acknowledged: 1,
      needHelp: 0,
    });
  });

  test('last leaves it open, so that answers can still change', async () => {
    const rollCall = await startRollCall(admin, { agencyIds: [fireId] });
    await acknowledge(fireUnit, rollCall, 'ok');
    expect((await rosterOf(admin, rollCall)).alert.endedAt).toBeNull();
  });

  test('with "need_help" after its end still reaches the admin', async () => {
    const rollCall = await startRollCall(admin);
    await endAlert(admin, rollCall);
    const socket = await connect(server, admin);
    await acknowledge(fireUnit, rollCall, 'need_help');
    await expect
      .poll(() => socket.events('ack'))
      .toMatchObject([{ tally: { needHelp: 1 } }]);
  });

  test('without "ok" or "need_help" is refused', async () => {
    await expect(
      acknowledge(fireUnit, await startRollCall(admin)),
    ).rejects.toMatchObject(refusal(400, 'answer_required'));
  });

  test('as someone who was not asked is refused', async () => {
    await expect(
      acknowledge(offDutyMember, await startRollCall(admin), 'ok'),
    ).rejects.toMatchObject(refusal(403, 'not_a_recipient'));
  });
});

describe('the roster of a roll call', () => {
  test('lists those who need help, then those who have not answered, then the rest', async () => {
    const rollCall = await startRollCall(admin);
    await acknowledge(fireUnit, rollCall, 'ok');
    await acknowledge(medicUnit, rollCall, 'need_help');
    expect(await fetchRosterIds(rollCall)).toEqual(
      getUserIds([medicUnit, policeUnit, fireUnit]),
    );
  });

  test('includes the last position of a unit', async () => {
    const rollCall = await startRollCall(admin, { agencyIds: [fireId] });
    const position = { lat: 41.88, lng: -87.63 };
    await fireUnit.call('reportFix', {
      body: { ...position, accuracyM: 5, recordedAt: new Date().toISOString() },
    });
    expect((await rosterOf(admin, rollCall)).roster).toMatchObject([
      { fix: position },
    ]);
  });

  test('keeps a unit that has gone off duty, without its position', async () => {
    const rollCall = await startRollCall(admin, { agencyIds: [policeId] });
    await policeUnit.call('reportFix', {
      body: {
        lat: 41.88,
        lng: -87.63,
        accuracyM: 5,
        recordedAt: new Date().toISOString(),
      },
    });
    await setDuty(policeUnit, false);
    onTestFinished(() => setDuty(policeUnit, true));
    expect((await rosterOf(admin, rollCall)).roster).toMatchObject([
      { userId: policeUnit.userId, fix: null },
    ]);
  });
});

test('an unanswered roll call is e-mailed after two minutes', async () => {
  const org = await createOrg(server, { members: 1 });
  const [unit] = org.members;
  await setDuty(unit, true);
  await confirmReached(unit, await startRollCall(org.admin));
  await advanceEscalation(server, 120);
  const mail = await server.inbox.waitFor(
    ({ to, code }) => to === unit.identifier && !code,
  );
  expect(mail.subject).toBe('Roll call in Turnout');
});
