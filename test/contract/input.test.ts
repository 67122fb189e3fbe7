import {
  compareMessages,
  NewMessage,
  Profile,
  readInviteCode,
  routes,
} from '@turnout/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

test.each([
  'K7M4QX',
  ' k7m 4qx\n',
  'K7M-4QX',
  'K7M–4QX',
  'Ｋ７Ｍ４ＱＸ',
  'https://turnout.example.org/join/K7M4QX',
  'Join us: https://turnout.example.org/join/k7m4qx?from=mail.',
  'turnout://join/K7M4QX/',
  '“K7M4QX”,',
  '\u202aK7M4QX\u202c',
  'https://filter.example.org/?url=https%3A%2F%2Fturnout.example.org%2Fjoin%2FK7M4QX&data=1',
])('%j is the invite code K7M4QX', typed => {
  expect(readInviteCode(typed)).toBe('K7M4QX');
});

test('a sign-in code may be typed in groups', () => {
  const { code } = routes.verifyCode.body.parse({
    identifier: 'a@example.org',
    code: ' 123-456 ',
  });
  expect(code).toBe('123456');
});

test('names are tidied, and a callsign is at most 12 characters', () => {
  const profile = callsign =>
    Profile.safeParse({
      displayName: ' Jose\u0301 \t Ruiz ',
      callsign,
      agencyId: null,
    });
  expect(profile('🚒'.repeat(12)).data.displayName).toBe('José Ruiz');
  expect(profile('x'.repeat(13)).error.issues).toMatchObject([
    { params: { reason: 'too_long', max: 12 } },
  ]);
});

test('zero-width spaces and bidi overrides are removed from a name', () => {
  expect(Profile.shape.callsign.parse('E-\u202e21\u202c\u200b')).toBe('E-21');
});

test.each([
  [{ kind: 'text', text: 'a\0b' }, 'invalid_text'],
  [{ kind: 'text', text: 'a\ud800' }, 'invalid_text'],
  [{ kind: 'text', text: '  ' }, 'empty_message'],
  [{ kind: 'photo', text: 'Caption' }, 'empty_message'],
  [{ kind: 'text', text: 'Here', pin: { lat: 1, lng: 2 } }, 'wrong_kind'],
  [{ kind: 'pin', pin: { lat: 91, lng: 2 } }, 'invalid_latitude'],
])('the message %j is refused as %s', (content, reason) => {
  const { error } = NewMessage.safeParse({
    clientId: randomUUID(),
    conversationId: randomUUID(),
    ...content,
  });
  expect(error.issues[0].params.reason).toBe(reason);
});

test('overtaken messages show before the one that overtook them, in the order written', () => {
  const message = (text, seq, place, second) => ({
    text,
    seq,
    place,
    createdAt: `2027-01-07T10:00:0${second}Z`,
  });
  const arrived = [
    message('Evacuate', 5, 5, 3),
    message('Copy', 6, 6, 0),
    message('Enter', 7, 5, 1),
    message('Slowly', 8, 5, 2),
  ];
  expect(arrived.sort(compareMessages).map(m => m.text)).toEqual([
    'Enter',
    'Slowly',
    'Evacuate',
    'Copy',
  ]);
});
