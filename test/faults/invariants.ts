import { isOpenFor, type Message, type RosterEntry } from '@turnout/contract';
import type { HeadlessPhone } from '@turnout/dev/src/headless';
import { mapValues, omit, pickBy } from 'es-toolkit';
import { isDeepStrictEqual } from 'node:util';
import { createSignedInPhone } from '../support/headless';
import type { TestServer } from '../support/server';
import { createAccessOracle } from './access-oracle';
import type {
  ConnectedModel,
  ConnectedUser,
  Model,
  ModelConversation,
  Violations,
} from './types';
import type { LoggedMessage, Workload } from './workload';

const getText = (message: Message) => message.text ?? message.pin!.label;

async function loadAllMessages(
  { client }: HeadlessPhone,
  conversationId: string,
) {
  const getThread = () => client.stores.threads.getState().byId[conversationId];
  const isListed = client.stores.conversations.getState().byId[conversationId];
  while (isListed && (!getThread()?.loaded || getThread()?.olderThan)) {
    await client.conversations.loadMore(conversationId);
  }
  return getThread()?.messages ?? [];
}

/** Returns the texts that appear before an earlier message of the same sender. */
function findSenderOrderViolations(
  logEntries: LoggedMessage[],
  indexByText: Map<string, number>,
) {
  const lastIndexBySender = new Map();
  const misordered = [];
  for (const { sender, text } of logEntries.filter(entry =>
    indexByText.has(entry.text),
  )) {
    if (indexByText.get(text)! < lastIndexBySender.get(sender)) {
      misordered.push(text);
    }
    lastIndexBySender.set(sender, indexByText.get(text));
  }
  return misordered;
}

/** Every reader has each logged message once, in one order that preserves each sender's order. */
async function checkConversation(
  { id, orgId, type, readers }: ModelConversation,
  users: ConnectedUser[],
  messageLog: LoggedMessage[],
  violations: Violations,
) {
  const activeReaders = users.filter(
    user => readers.includes(user) && !user.removal,
  );
  const logEntries = messageLog.filter(
    ({ conversationId }) => conversationId === id,
  );
  // The server may refuse a message from a removed user, or a direct message to one.
  const expectedTexts = logEntries
    .filter(
      ({ sender }) =>
        !sender.removal && (type !== 'direct' || activeReaders.length === 2),
    )
    .map(({ text }) => text);
  let referenceOrder;

  for (const { phone, monitor } of activeReaders) {
    const messages = await loadAllMessages(phone, id);
    const texts = messages.map(getText);
    const indexByText = new Map(texts.map((text, index) => [text, index]));
    violations.lost.push(
      ...expectedTexts.filter(text => !indexByText.has(text)),
      // Loading history would otherwise hide an event that was never delivered.
      ...messages
        .filter(message => !monitor.hasReceivedMessage(message, orgId))
        .map(getText),
    );
    violations.duplicated.push(
      ...texts.filter((text, index) => indexByText.get(text) !== index),
    );
    violations.reordered.push(
      ...findSenderOrderViolations(logEntries, indexByText),
    );

    referenceOrder ??= texts;
    if (!isDeepStrictEqual(texts, referenceOrder)) {
      violations.reordered.push(`readers of conversation ${id} disagree`);
    }
  }
}

/** Each acknowledgement is on the roster, was echoed to its author, and is counted once on the sender's device. */
async function checkAcknowledgements(
  users: ConnectedUser[],
  acknowledgementLog: Workload['acknowledgementLog'],
  violations: Violations,
) {
  const rosterByAlertId = new Map<string, RosterEntry[]>();
  for (const [key, { user, alert }] of acknowledgementLog) {
    const sender = users.find(({ userId }) => userId === alert.senderId)!;
    if (user.removal || sender.removal) {
      continue;
    }
    if (!rosterByAlertId.has(alert.id)) {
      const admin = sender.role === 'admin' ? sender : user;
      const { roster } = await admin.phone.client.api.getRoster({
        params: { id: alert.id },
        orgId: alert.orgId,
      });
      rosterByAlertId.set(alert.id, roster);
      const expectedCount = roster.filter(({ ackAt }) => ackAt).length;
      // A snapshot drops ended alerts from the store, which leaves nothing to compare.
      const actualCount =
        sender.phone.client.stores.alerts.getState().byId[alert.id]?.tally
          ?.acknowledged ?? expectedCount;
      if (actualCount !== expectedCount) {
        violations[actualCount > expectedCount ? 'duplicated' : 'lost'].push(
          `alert ${alert.id} counts ${actualCount} acknowledgements, expected ${expectedCount}`,
        );
      }
    }
    const entry = rosterByAlertId
      .get(alert.id)!
      .find(({ userId }) => userId === user.userId);
    if (!entry?.ackAt || !user.monitor.hasReceivedOwnAck(alert.id)) {
      violations.lost.push(`acknowledgement ${key}`);
    }
  }
}

/** The user received only frames that the reference model permits. */
async function checkAccess(
  user: ConnectedUser,
  conversations: Model['conversations'],
  { database }: TestServer,
  violations: Violations,
) {
  const ownAlerts = await database.query(
    'select id from alerts where sender_id = $1',
    [user.userId],
  );
  const canReceiveFrame = createAccessOracle(
    user,
    conversations,
    new Set(ownAlerts.map(({ id }) => id)),
  );
  for (const frame of user.monitor.frames) {
    if (!canReceiveFrame(frame)) {
      violations.leaked.push({ role: user.role, removal: user.removal, frame });
    }
  }
}

const getSyncedState = ({ client: { stores } }: HeadlessPhone) => ({
  directory: mapValues(stores.directory.getState().byOrg, directory =>
    omit(directory, ['cursor']),
  ),
  conversations: stores.conversations.getState().byId,
  alerts: pickBy(stores.alerts.getState().byId, alert => isOpenFor(alert)),
});

/** The client's state equals that of a new device of the same user. */
async function checkAgainstSnapshot(
  user: ConnectedUser,
  server: TestServer,
  violations: Violations,
) {
  const newPhone = await createSignedInPhone(server, user.account.identifier);
  const actual = getSyncedState(user.phone);
  const expected = getSyncedState(newPhone);
  await newPhone.client.stop();
  if (!isDeepStrictEqual(actual, expected)) {
    violations.diverged.push({ actual, expected });
  }
}

/** Checks the final state of a run, and appends each failure to `violations`. */
export async function checkInvariants(
  { users, conversations }: ConnectedModel,
  { messageLog, acknowledgementLog }: Workload,
  server: TestServer,
  violations: Violations,
) {
  await Promise.all(
    [...conversations.values()].map(conversation =>
      checkConversation(conversation, users, messageLog, violations),
    ),
  );
  await checkAcknowledgements(users, acknowledgementLog, violations);
  for (const user of users) {
    await checkAccess(user, conversations, server, violations);
    await checkAgainstSnapshot(user, server, violations);
  }
}
