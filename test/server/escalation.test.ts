import type { OrgPolicy } from '@turnout/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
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

/** Moves every alert's steps closer, as if this much time had gone by. */
const skip = (seconds: number) =>
  server.database.query(
    `update alerts set ${[
      'repeat_at',
      'text_unreached_at',
      'text_silent_at',
      'next_step_at',
    ].map(time => `${time} = ${time} - $1::interval`)}`,
    [`${seconds} seconds`],
  );

const dueWork = () =>
  server.database.query(`
    select 1 from alerts where next_step_at <= now()
    union all select 1 from alert_texts where due_at is not null`);

const settle = () => expect.poll(dueWork).toEqual([]);

const noticesTo = (to: string) =>
  server.inbox.letters.filter(letter => letter.to === to && !letter.code);

const repeatsOf = ({ id }: { id: string }) =>
  server.database.query(
    "select 1 from events where event->>'type' = 'alert_repeated' and event->>'alertId' = $1",
    [id],
  );

async function orgWith(members: number, policy: Partial<OrgPolicy> = {}) {
  const org = await createOrg(server, { members });
  await org.admin.call('updatePolicy', { body: policy });
  return [org.admin, ...org.members] as [Person, Person, Person];
}

test("a silent recipient's mail arrives over SMTP, once, with a server restart in between", async () => {
  const [admin, silent, prompt] = await orgWith(2);
  const alert = await sendAlert(admin, 'Evacuate the north stairwell');
  await confirmReached(silent, alert);
  await acknowledge(prompt, alert);
  await server.restart(() => skip(120));
  await settle();
  await server.restart(() => skip(3600));
  await settle();

  const [mail, ...more] = noticesTo(silent.identifier);
  expect(more).toEqual([]);
  expect(mail).toMatchObject({
    channel: 'mail',
    subject: 'Critical alert in Turnout',
  });
  expect(mail?.text).toContain(server.url);
  expect(mail?.text).not.toMatch(/stairwell|Admin/);
  expect(noticesTo(prompt.identifier)).toEqual([]);
  expect((await rosterOf(admin, alert)).roster[0]?.textedAt).not.toBeNull();
});

test("two instances repeat and text once, at the policy's times and with the content that it allows", async () => {
  const second = await startServer({}, { beside: server });
  const [admin, ...members] = await orgWith(3, {
    realertAfterSec: 1,
    textAfterSec: 1,
    textAlertContent: true,
  });
  const alert = await sendAlert(admin, 'Bridge closed');
  await expect.poll(() => repeatsOf(alert)).not.toEqual([]);
  await settle();
  await second.stop();

  expect(await repeatsOf(alert)).toHaveLength(1);
  for (const { identifier } of members) {
    expect(noticesTo(identifier)).toMatchObject([
      { text: expect.stringContaining('from CMD Admin: Bridge closed') },
    ]);
  }
});

test('someone whom it has not reached is texted after 15 seconds, on their number, and not again', async () => {
  const [admin, away, reached] = await orgWith(2);
  const phone = '+13125550142';
  await away.call('requestPhoneCode', { body: { phone } });
  await away.call('setPhone', {
    body: { phone, code: await server.inbox.takeCode(phone) },
  });
  const alert = await sendAlert(admin, 'Tornado');
  await confirmReached(reached, alert);
  const counts = () =>
    [phone, away.identifier, reached.identifier].map(
      to => noticesTo(to).length,
    );

  await skip(15);
  await settle();
  expect(counts()).toEqual([1, 0, 0]);
  expect(await repeatsOf(alert)).toEqual([]);

  await skip(105);
  await settle();
  expect(counts()).toEqual([1, 0, 1]);
});

test('a mayday is texted when the gateway is back, and an alert that ended meanwhile is not', async () => {
  const [admin, member] = await orgWith(1);
  const alert = await sendAlert(admin, 'Stand by');
  await raiseMayday(member);
  server.inbox.refuse(true);
  await skip(15);
  const awaitingRetry = () =>
    server.database.query(
      "select 1 from alert_texts where attempts > 0 and due_at < now() + interval '1 minute'",
    );
  await expect.poll(awaitingRetry).toHaveLength(2);
  await endAlert(admin, alert);
  server.inbox.refuse(false);

  await settle();
  expect(noticesTo(admin.identifier)).toHaveLength(1);
  expect(noticesTo(member.identifier)).toEqual([]);
});
