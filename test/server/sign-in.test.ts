import { routes } from '@turnout/contract';
import { countBy, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { apiOf, newAddress, signIn } from '../support/api';
import { outcomeOf, refused } from '../support/refusals';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);
const { inbox, database } = server;
const nobody = apiOf(server);

const ask = (identifier: string) =>
  nobody.attempt('requestCode', { body: { identifier } });
const verify = (identifier: string, code: string, attemptId?: string) =>
  nobody.attempt('verifyCode', { body: { identifier, code, attemptId } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function codeFor(typed: string, arrivesAt = typed) {
  await ask(typed);
  return inbox.takeCode(arrivesAt);
}

describe('asking for a code', () => {
  it('mails six digits in the subject, and stores neither them nor the address', async () => {
    const address = newAddress();
    const code = await codeFor(address);

    expect(inbox.letters.at(-1)?.subject).toBe(
      `${code} is your Turnout sign-in code`,
    );
    const stored = JSON.stringify(
      await database.query('select subject, hash from codes'),
    );
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(address);
  });

  it('answers the same whether or not the account exists', async () => {
    const known = await signIn(server);
    const silence = { status: 204, body: undefined };

    expect(await ask(known.identifier)).toMatchObject(silence);
    expect(await ask(newAddress())).toMatchObject(silence);
  });

  it.each([
    [
      'chief@example.org',
      [
        ' Chief@Example.ORG ',
        'Pat Chief <chief@example.org>',
        'mailto:chief@example.org',
        'chief＠example.org',
      ],
    ],
    [
      '+13125550142',
      [
        '(312) 555-0142',
        '312.555.0142',
        '+1 312 555 0142',
        '1-312-555-0142',
        '(+1) 312 555 0142',
        '\u202a+1 (312) 555‑0142\u202c',
      ],
    ],
  ])('gives every spelling of %s one account', async (clean, spellings) => {
    const { userId } = await signIn(server, { identifier: clean });
    for (const typed of spellings) {
      expect(await ask(typed), typed).toMatchObject({ status: 204 });
      const { body } = await verify(typed, await inbox.takeCode(clean));
      expect(body.user).toMatchObject({ id: userId, phoneOrEmail: clean });
    }
  });

  it.each([
    ['chief', /phone number or an e-mail/],
    ['chief@example', /whole e-mail address/],
    ['a@example.org, b@example.org', /whole e-mail address/],
    ['a@example.org\r\nBcc: b@example.org', /whole e-mail address/],
    ['555-0142', /area code/],
    ['312 555 0142 ext. 7', /extension/],
  ])('refuses %j and names the cause', async (typed, cause) => {
    const answer = await ask(typed);
    expect(answer).toMatchObject(refused(400, 'invalid_identifier'));
    expect(answer.body.message).toMatch(cause);
  });

  it('reports a failed delivery, and does not hold it against the person', async () => {
    const address = newAddress();
    inbox.refuse(true);
    for (const identifier of [...range(6).map(() => address), '+13125550100']) {
      expect(await ask(identifier)).toMatchObject(
        refused(502, 'delivery_failed'),
      );
    }
    inbox.refuse(false);

    expect((await ask(address)).status).toBe(204);
  });

  it('refuses a phone number where there is no SMS gateway', async () => {
    const mailOnly = await startServer({ SMS_URL: '' }, { beside: server });
    onTestFinished(mailOnly.stop);

    expect(
      await apiOf(mailOnly).attempt('requestCode', {
        body: { identifier: '312 555 0199' },
      }),
    ).toMatchObject(refused(400, 'sms_unavailable'));
  });
});

describe('verifying a code', () => {
  it('signs a new person in, with the code typed in groups', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    const { body } = await verify(
      address,
      ` ${code.slice(0, 3)} - ${code.slice(3)} `,
    );

    expect(routes.verifyCode.reply.parse(body)).toEqual(body);
    expect(await apiOf(server, body).call('getMe')).toEqual({
      user: body.user,
      memberships: [],
    });
  });

  it("refuses a wrong code, and another person's", async () => {
    const address = newAddress();
    const code = await codeFor(address);

    expect(await verify(address, otherThan(code))).toMatchObject(
      refused(401, 'code_wrong'),
    );
    expect(await verify(newAddress(), code)).toMatchObject(
      refused(401, 'code_wrong'),
    );
    expect((await verify(address, code)).status).toBe(200);
  });

  it('does not reveal a recent sign-in in the response to a wrong code', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    await verify(address, code);

    const forAccount = await verify(address, otherThan(code));
    const forUnknownAddress = await verify(newAddress(), otherThan(code));

    expect(forAccount.body).toEqual(forUnknownAddress.body);
  });

  it('refuses a code after ten minutes', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    await database.query(
      "update codes set expires_at = expires_at - interval '601 seconds'",
    );

    expect(await verify(address, code)).toMatchObject(
      refused(401, 'code_expired'),
    );
  });

  it('allows five tries, however many come at once, and then needs a new code', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    const guesses = await Promise.all(
      range(20).map(() => verify(address, otherThan(code))),
    );

    expect(countBy(guesses, outcomeOf)).toEqual({
      code_wrong: 5,
      code_locked: 15,
    });
    expect(await verify(address, code)).toMatchObject(
      refused(401, 'code_locked'),
    );
    expect((await verify(address, await codeFor(address))).status).toBe(200);
  });

  it('works once, even for devices that race', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    const answers = await Promise.all(
      range(5).map(() => verify(address, code)),
    );

    expect(countBy(answers, outcomeOf)).toEqual({ ok: 1, code_expired: 4 });
  });

  it('lets only the same device repeat a verify whose reply was lost', async () => {
    const [address, attemptId] = [newAddress(), randomUUID()];
    const code = await codeFor(address);
    const { deviceId, refreshToken } = (await verify(address, code, attemptId))
      .body;

    expect((await verify(address, code, attemptId)).body).toMatchObject({
      deviceId,
      refreshToken,
    });
    expect((await verify(address, code, randomUUID())).status).toBe(401);

    await nobody.call('signOut', { body: { refreshToken } });
    expect((await verify(address, code, attemptId)).status).toBe(401);
  });

  it('still takes a slow first code after a second was asked for', async () => {
    const address = newAddress();
    const first = await codeFor(address);
    await ask(address);

    expect((await verify(address, first)).status).toBe(200);
  });
});
