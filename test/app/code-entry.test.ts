import { getNextCode } from '@turnout/mobile/src/utils/codeEntry';
import { expect, test } from 'vitest';

const invite = { kind: 'invite', code: '', hasError: false } as const;
const oneTime = { kind: 'oneTime', code: '', hasError: false } as const;

test.each([
  'acd347',
  ' ACD-347 ',
  'acd 347',
  'https://turnout.example.org/join/ACD347',
  'Join Harbor District on Turnout: https://turnout.example.org/join/ACD347 or enter the code ACD347',
])('"%s" is the invite code ACD347', text => {
  expect(getNextCode(invite, text)).toBe('ACD347');
});

test.each([
  '123 456',
  '123-456',
  '１２３４５６',
  '123456 is your code. It works for 10 minutes.',
])('"%s" is the one-time code 123456', text => {
  expect(getNextCode(oneTime, text)).toBe('123456');
});

test('a typed character extends a partial code', () => {
  expect(getNextCode({ ...oneTime, code: '12' }, '123')).toBe('123');
});

test('a pasted complete code replaces a partial code', () => {
  expect(getNextCode({ ...oneTime, code: '12' }, '12123456')).toBe('123456');
});

test('a seventh character is ignored', () => {
  expect(getNextCode({ ...oneTime, code: '123456' }, '1234567')).toBe('123456');
});

test('a character typed after a rejected code starts a new code', () => {
  expect(
    getNextCode({ ...oneTime, code: '123456', hasError: true }, '1234567'),
  ).toBe('7');
});

test('backspace after a rejected code deletes one character', () => {
  expect(
    getNextCode({ ...oneTime, code: '123456', hasError: true }, '12345'),
  ).toBe('12345');
});
