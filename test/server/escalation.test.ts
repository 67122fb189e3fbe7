import type { OrgPolicy } from '@turnout/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { advanceEscalation } from '../support/alerts';
import { createOrg, type Person } from '../support/api';
import {
  acknowledge,
  confirmReached,
  endAlert,
  raiseMayday,
  rosterOf,
  sendAlert,
} from '../support/comms';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const listDueJobs = () =>
  server.database.query(`
    select 1 from alerts where next_step_at <= now()
    union all select 1 from alert_texts where due_at is not null`);

const waitForDueJobs = () => expect.poll(listDueJobs).toEqual([]);

const listNoticesTo = (to: string) =>
  server.inbox.letters.filter(letter => letter.to === to && !letter.code);

const listRepeats = ({ id }: { id: string }) =>
  server.database.query(
    "select 1 from events where event->>'type' = 'alert_repeated' and event->>'alertId' = $1",
    [id],
  );

async function createOrgWithPolicy(
  members: number,
  policy: Partial<OrgPolicy> = {},
) {
  const org = await createOrg(server, { members });
  await org.admin.call('updatePolicy', { body: policy });
  return [org.admin, ...org.members] as [Person, Person, Person];
}

test("a silent recipient's mail arrives over SMTP, once, with a server restart in between", async () => {
  const [admin, silent, acknowledger] = await createOrgWithPolicy(2);
  const alert = await sendAlert(admin, 'Evacuate the north stairwell');
  await confirmReached(silent, alert);
  await acknowledge(acknowledger, alert);
  await server.restart(() => advanceEscalation(server, 120));
  await waitForDueJobs();
  await server.restart(() => advanceEscalation(server, 3600));
  await waitForDueJobs();

  const [mail, ...more] = listNoticesTo(silent.identifier);
  expect(more).toEqual([]);
  expect(mail).toMatchObject({
    channel: 'mail',
    subject: 'Critical alert in Turnout',
  });
  expect(mail?.text).toContain(server.url);
  expect(mail?.text).not.toMatch(/stairwell|Admin/);
  expect(listNoticesTo(acknowledger.identifier)).toEqual([]);
  expect((await rosterOf(admin, alert)).roster[0]?.textedAt).not.toBeNull();
});

test("two instances repeat and text once, at the policy's times and with the content that it allows", async () => {
  const second = await startServer({}, { beside: server });
  const [admin, ...members] = await createOrgWithPolicy(3, {
    realertAfterSec: 1,
    textAfterSec: 1,
    textAlertContent: true,
  });
  const alert = await sendAlert(admin, 'Bridge closed');
  await expect.poll(() => listRepeats(alert)).not.toEqual([]);
  await waitForDueJobs();
  await second.stop();

  expect(await listRepeats(alert)).toHaveLength(1);
  for (const { identifier } of members) {
    expect(listNoticesTo(identifier)).toMatchObject([
      { text: expect.stringContaining('from CMD Admin: Bridge closed') },
    ]);
  }
});

test('someone whom it has not reached is texted after 15 seconds, on their number, and not again', async () => {
  const [admin, away, reached] = await createOrgWithPolicy(2);
  const phone = '+13125550142';
  await away.call('requestPhoneCode', { body: { phone } });
  await away.call('setPhone', {
    body: { phone, code: await server.inbox.takeCode(phone) },
  });
  const alert = await sendAlert(admin, 'Tornado');
  await confirmReached(reached, alert);
  const countNotices = () =>
    [phone, away.identifier, reached.identifier].map(
      to => listNoticesTo(to).length,
    );

  await advanceEscalation(server, 15);
  await waitForDueJobs();
  expect(countNotices()).toEqual([1, 0, 0]);
  expect(await listRepeats(alert)).toEqual([]);

  await advanceEscalation(server, 105);
  await waitForDueJobs();
  expect(countNotices()).toEqual([1, 0, 1]);
});

test('a mayday is texted when the gateway is back, and an alert that ended meanwhile is not', async () => {
  const [admin, member] = await createOrgWithPolicy(1);
  const alert = await sendAlert(admin, 'Stand by');
  await raiseMayday(member);
  server.inbox.refuse(true);
  await advanceEscalation(server, 15);
  const awaitingRetry = () =>
    server.database.query(
      "select 1 from alert_texts where attempts > 0 and due_at < now() + interval '1 minute'",
    );
  await expect.poll(awaitingRetry).toHaveLength(2);
  await endAlert(admin, alert);
  server.inbox.refuse(false);

  await waitForDueJobs();
  expect(listNoticesTo(admin.identifier)).toHaveLength(1);
  expect(listNoticesTo(member.identifier)).toEqual([]);
});
