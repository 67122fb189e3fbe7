import { defaultPolicy, isCritical, priorityOf } from '@turnout/contract';
import { createHeadlessPhone } from '@turnout/dev/src/headless';
import { createMemoryDisk } from '@turnout/dev/src/headless/memoryDisk';
import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { createMemoryRealtime } from '../../support/memory-realtime';

export const [orgId, me, colleague, deviceId, crew, command] = Array.from(
  { length: 6 },
  () => randomUUID(),
);

const iso = (at = Date.now()) => new Date(at).toISOString();

export const member = (userId, slot, more = {}) => ({
  userId,
  slot,
  displayName: `Person ${slot}`,
  callsign: `U-${slot}`,
  agencyId: null,
  role: 'member',
  status: 'active',
  ...more,
});

export const duty = (userId, more = {}) => ({
  userId,
  orgId,
  onDuty: false,
  sharing: false,
  changedAt: iso(),
  deviceId: null,
  status: 'available',
  statusAt: iso(),
  maydayId: null,
  ...more,
});

export const group = (id, title = 'Crew') => ({
  id,
  orgId,
  type: 'group',
  title,
  memberIds: [me, colleague],
  agencyIds: [],
  createdBy: me,
  createdAt: iso(),
  lastMessage: null,
  lastMessageAt: iso(),
  lastSeq: 0,
  readSeq: 0,
  unreadCount: 0,
  muted: false,
});

export const alert = (more = {}) => ({
  id: randomUUID(),
  orgId,
  kind: 'critical',
  conversationId: crew,
  senderId: colleague,
  senderName: 'Person 2',
  senderCallsign: 'U-2',
  text: 'Evacuate',
  pin: null,
  createdAt: iso(),
  sentAt: iso(),
  endedAt: null,
  tally: null,
  addressed: true,
  ackAt: null,
  answer: null,
  ...more,
});

export const organization = (policy = {}) => ({
  id: orgId,
  name: 'Lakeside County',
  createdAt: iso(),
  policy: { ...defaultPolicy, ...policy },
});

export const pass = (ms = 10) => vi.advanceTimersByTimeAsync(ms);

async function signedInDisk(membership) {
  const disk = createMemoryDisk();
  const user = { id: me, displayName: 'Person 1', callsign: 'U-1' };
  disk.entries.set(
    'v1:session',
    JSON.stringify({
      user,
      deviceId,
      memberships: [membership],
      activeOrgId: orgId,
    }),
  );
  const signIn = {
    deviceId,
    accessToken: 'a',
    refreshToken: 'r',
    expiresAt: '2999-01-01T00:00:00Z',
  };
  await disk.keystore.write(JSON.stringify({ signIn, ended: [] }));
  return disk;
}

/**
 * A signed-in phone on fake timers, whose server the test plays. `script.answer` may
 * give a call's reply, or 'silence'; `script.deaf` drops all that the server sends.
 */
export async function scriptedPhone({ wallOffsetMs = 0, policy = {} } = {}) {
  vi.useFakeTimers({
    toFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'Date',
    ],
  });
  const membership = {
    orgId,
    orgName: 'Lakeside County',
    userId: me,
    role: 'member',
  };
  const script = {
    answer: _call => undefined,
    deaf: false,
    wallOffsetMs,
    asleepMs: 0,
  };
  let seq = 0;

  const stored = (body, senderId = me) => ({
    id: randomUUID(),
    clientId: randomUUID(),
    conversationId: crew,
    kind: 'text',
    text: null,
    attachment: null,
    pin: null,
    createdAt: iso(),
    ...body,
    senderId,
    critical: isCritical(body),
    priority: priorityOf(body),
    state: 'sent',
    sentAt: iso(),
    seq: ++seq,
    place: body.place ?? seq,
  });
  const usualBody = ({ route, body }) =>
    ({
      sendMessage: () => stored(body),
      setDuty: () =>
        duty(me, {
          onDuty: body.onDuty,
          sharing: body.sharing,
          deviceId: body.onDuty ? deviceId : null,
        }),
      acknowledge: () => ({ ...body, userId: me, ackAt: iso(), answer: null }),
      raiseMayday: () =>
        alert({ kind: 'mayday', senderId: me, addressed: false }),
    })[route]?.();

  const emit = frame => script.deaf || link.emit(frame);
  const link = createMemoryRealtime(frame => {
    if (frame.t === 'hello') {
      emit({ t: 'welcome', now: Date.now(), closedAlertIds: [] });
      if (!frame.cursors[orgId]) {
        emit({
          t: 'snapshot',
          orgId,
          cursor: { seq, id: 'x' },
          head: { org: organization(policy), agencies: [], membership },
          members: [member(me, 1), member(colleague, 2)],
          duties: [duty(me), duty(colleague, { onDuty: true, sharing: true })],
          conversations: [group(crew), group(command, 'Command')],
        });
      }
      emit({ t: 'synced' });
    } else if (frame.t === 'ping') {
      emit({ t: 'pong', now: Date.now() });
    } else if (frame.t === 'call') {
      const reply = script.answer(frame) ?? {
        status: 200,
        body: usualBody(frame),
      };
      if (reply !== 'silence') {
        emit({ t: 'reply', callId: frame.callId, ...reply });
      }
    }
  });

  // An address that no request can be made to: everything here goes by the emitter.
  const phone = createHeadlessPhone('none://server', {
    disk: await signedInDisk(membership),
    realtime: link.realtime,
    time: {
      wall: () => Date.now() + script.wallOffsetMs,
      monotonic: () => Date.now() - script.asleepMs,
    },
  });
  onTestFinished(async () => {
    await phone.client.stop();
    vi.useRealTimers();
  });
  await phone.client.start();
  await pass();

  return {
    ...phone,
    ...link,
    script,
    stored,
    state: name => phone.client.stores[name].getState(),
    events: (...events) =>
      emit({ t: 'events', orgId, cursor: { seq: ++seq, id: 'x' }, events }),
    calls: route =>
      link.sent.filter(f => f.t === 'call' && (!route || f.route === route)),
    fixes: () => link.sent.filter(f => f.t === 'fix').map(f => f.fix),
  };
}
