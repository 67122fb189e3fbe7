import { buildTimeline } from '@turnout/mobile/src/components/conversation/timeline';
import { describe, expect, test } from 'vitest';

const noon = new Date(2027, 0, 5, 12).getTime();
const toTimestamp = minute => noon + minute * 60_000;

/** A message from Ann, sent `seq` minutes after noon. */
function createMessage(seq, overrides = {}) {
  const time = new Date(toTimestamp(seq)).toISOString();
  return {
    state: 'sent',
    kind: 'text',
    clientId: `client-${seq}`,
    senderId: 'ann',
    text: `sent ${seq}`,
    attachment: null,
    seq,
    createdAt: time,
    sentAt: time,
    ...overrides,
  };
}

const createOutboxItem = (minute, overrides = {}) => ({
  state: 'queued',
  clientId: 'unsent',
  userId: 'me',
  payload: { kind: 'text', text: 'unsent' },
  writtenAt: toTimestamp(minute),
  ...overrides,
});

const buildEntries = input =>
  buildTimeline({
    unsent: [],
    ownId: 'me',
    unreadRange: null,
    hasEarlier: false,
    ...input,
  });

const getTexts = entries => entries.map(({ text }) => text);

describe('unsent messages', () => {
  const messages = [createMessage(1), createMessage(3)];

  test('a queued text is last', () => {
    const entries = buildEntries({ messages, unsent: [createOutboxItem(2)] });
    expect(getTexts(entries)).toEqual(['sent 1', 'sent 3', 'unsent']);
  });

  test.each([
    ['a failed message', { state: 'failed' }],
    ['a queued file', { file: { name: 'plan.pdf' } }],
  ])('%s stays above messages that arrive later', (_, overrides) => {
    const entries = buildEntries({
      messages,
      unsent: [createOutboxItem(2, overrides)],
    });
    expect(getTexts(entries)).toEqual(['sent 1', 'unsent', 'sent 3']);
  });

  test('a queued text stays above an own alert that overtook it', () => {
    const alert = createMessage(3, { senderId: 'me', text: 'Evacuate' });
    const entries = buildEntries({
      messages: [alert],
      unsent: [createOutboxItem(2)],
    });
    expect(getTexts(entries)).toEqual(['unsent', 'Evacuate']);
  });

  test('a message that is both stored and in the outbox has one row, shown as sent', () => {
    const stored = createMessage(2, { senderId: 'me', clientId: 'unsent' });
    const entries = buildEntries({
      messages: [stored],
      unsent: [createOutboxItem(2)],
    });
    expect(entries).toMatchObject([{ source: { state: 'sent' } }]);
  });
});

test('a day separator goes above the first message of each local day', () => {
  const messages = [0, 719, 720, 721].map(minute => createMessage(minute));
  const entries = buildEntries({ messages }).filter(
    ({ startsDay }) => startsDay,
  );
  expect(getTexts(entries)).toEqual(['sent 0', 'sent 720']);
});

describe('the new-messages line', () => {
  const getTextsUnderLine = input =>
    getTexts(buildEntries(input).filter(({ startsUnread }) => startsUnread));

  test('goes above the first unread message from someone else', () => {
    const messages = [
      createMessage(1),
      createMessage(2, { senderId: 'me' }),
      createMessage(3),
      createMessage(4),
    ];
    const unreadRange = { afterSeq: 1, lastSeq: 4, count: 2 };
    expect(getTextsUnderLine({ messages, unreadRange })).toEqual(['sent 3']);
  });

  test('is absent while the first unread message is in an unloaded page', () => {
    const messages = [createMessage(8), createMessage(9)];
    const unreadRange = { afterSeq: 1, lastSeq: 9, count: 8 };
    expect(
      getTextsUnderLine({ messages, unreadRange, hasEarlier: true }),
    ).toEqual([]);
  });
});
