import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import {
  alert,
  colleague,
  crew,
  group,
  me,
  orgId,
  pass,
  scriptedPhone,
} from './support/scripted';

const createMessageEvent = (phone, text, overrides = {}) => ({
  type: 'message',
  message: phone.stored(
    { text, conversationId: crew, ...overrides },
    colleague,
  ),
});

const receiveText = (phone, text) =>
  phone.events(createMessageEvent(phone, text));

const muteConversation = phone =>
  phone.events({ type: 'mute', conversationId: crew, userId: me, muted: true });

const setPreferences = (phone, preferences) =>
  phone.client.stores.settings.setState(({ notifications }) => ({
    notifications: { ...notifications, ...preferences },
  }));

describe('a message notification', () => {
  test('carries its organization and conversation', async () => {
    const phone = await scriptedPhone();
    receiveText(phone, 'Stage at 5th');
    expect(phone.notifications()).toMatchObject([
      {
        title: 'Crew',
        body: 'Person 2: Stage at 5th',
        target: { orgId, conversationId: crew },
      },
    ]);
  });

  test('is dismissed when the message is read on another device', async () => {
    const phone = await scriptedPhone();
    receiveText(phone, 'Stage at 5th');
    phone.events({
      type: 'read',
      conversationId: crew,
      userId: me,
      readSeq: 99,
      unreadCount: 0,
    });
    expect(phone.notifications()).toEqual([]);
  });

  test.each([
    ['the open conversation', phone => phone.client.conversations.view(crew)],
    ['a muted conversation', muteConversation],
    [
      'a disabled conversation type',
      phone => setPreferences(phone, { group: false }),
    ],
  ])('is not shown for %s', async (_, arrange) => {
    const phone = await scriptedPhone();
    arrange(phone);
    receiveText(phone, 'Stage at 5th');
    expect(phone.notifications()).toEqual([]);
  });

  test('is shown for the open conversation while the app is in the background', async () => {
    const phone = await scriptedPhone();
    phone.client.conversations.view(crew);
    phone.setActive(false);
    receiveText(phone, 'Stage at 5th');
    expect(phone.notifications()).toHaveLength(1);
  });

  test('hides the text when previews are off', async () => {
    const phone = await scriptedPhone();
    setPreferences(phone, { preview: false });
    receiveText(phone, 'Stage at 5th');
    expect(phone.notifications()).toMatchObject([{ body: 'New message' }]);
  });

  test('is silent when sound is off', async () => {
    const phone = await scriptedPhone();
    setPreferences(phone, { sound: false });
    receiveText(phone, 'Stage at 5th');
    expect(phone.notifications()).toMatchObject([{ sound: false }]);
  });

  test('summarizes a backlog in many conversations', async () => {
    const phone = await scriptedPhone();
    const groups = Array.from({ length: 5 }, () => group(randomUUID()));
    phone.events(
      ...groups.map(conversation => ({
        ...conversation,
        type: 'conversation',
        conversation,
      })),
      ...groups.flatMap(({ id: conversationId }) => [
        createMessageEvent(phone, 'One', { conversationId }),
        createMessageEvent(phone, 'Two', { conversationId }),
      ]),
    );
    expect(phone.notifications()).toMatchObject([
      { body: '10 new messages in 5 conversations' },
    ]);
  });

  test('is not shown for a text that an alert overtook', async () => {
    const phone = await scriptedPhone();
    const alertEvent = createMessageEvent(phone, 'Evacuate', { kind: 'alert' });
    const textEvent = createMessageEvent(phone, 'Enter', {
      place: alertEvent.message.seq,
      createdAt: new Date(Date.now() - 5000).toISOString(),
    });
    phone.events(alertEvent, textEvent);
    expect(phone.notifications()).toEqual([]);
  });
});

describe('an alert', () => {
  async function receiveAlert(phone, criticalAlert = alert()) {
    phone.emit({ t: 'alert', alert: criticalAlert });
    await pass();
    return criticalAlert;
  }

  test('sounds and notifies despite every mute and preference', async () => {
    const phone = await scriptedPhone();
    muteConversation(phone);
    setPreferences(phone, { group: false, sound: false });
    const { id: alertId } = await receiveAlert(phone);
    expect(phone.isRinging()).toBe(true);
    expect(phone.notifications()).toMatchObject([
      {
        channel: 'critical',
        sound: true,
        target: { orgId, alertId, conversationId: crew },
      },
    ]);
  });

  test('that arrives late starts its notification with its age', async () => {
    const phone = await scriptedPhone();
    const createdAt = new Date(Date.now() - 14.5 * 60_000).toISOString();
    await receiveAlert(phone, alert({ createdAt }));
    expect(phone.notifications()).toMatchObject([
      { body: 'Written 14 min ago. Evacuate' },
    ]);
  });

  test('notifies once when it is delivered twice', async () => {
    const phone = await scriptedPhone();
    const showLocal = vi.spyOn(phone.client.device.push, 'showLocal');
    await receiveAlert(phone, await receiveAlert(phone));
    expect(showLocal).toHaveBeenCalledOnce();
  });

  test('is confirmed as having reached the device', async () => {
    const phone = await scriptedPhone();
    const { id: alertId } = await receiveAlert(phone);
    expect(phone.calls('confirmReached')).toMatchObject([
      { body: { alertId } },
    ]);
  });

  test('is silenced at once when acknowledged offline', async () => {
    const phone = await scriptedPhone();
    const criticalAlert = await receiveAlert(phone);
    phone.setNetwork({ connected: false });
    phone.client.alerts.acknowledge(criticalAlert);
    expect(phone.isRinging()).toBe(false);
    expect(phone.notifications()).toEqual([]);
  });

  test('that is repeated restores a dismissed notification', async () => {
    const phone = await scriptedPhone();
    const { id: alertId } = await receiveAlert(phone);
    await phone.client.device.tray.dismissAll();
    phone.events({ type: 'alert_repeated', alertId });
    expect(phone.notifications()).toHaveLength(1);
  });

  test('is silenced when an admin ends it', async () => {
    const phone = await scriptedPhone();
    const { id: alertId, sentAt } = await receiveAlert(phone);
    phone.events({ type: 'alert_ended', alertId, endedAt: sentAt });
    expect(phone.isRinging()).toBe(false);
  });
});

describe('a notification tap', () => {
  const target = { orgId, conversationId: randomUUID() };

  async function reportTap(phone, tapTarget = target) {
    phone.tap({ tapId: 'tap-1', target: tapTarget });
    await pass();
  }

  test('is held until navigation takes it, even for a conversation that is not loaded', async () => {
    const phone = await scriptedPhone();
    await reportTap(phone);
    expect(phone.client.taps.take()).toEqual(target);
  });

  test('is followed once when the platform reports it twice', async () => {
    const phone = await scriptedPhone();
    await reportTap(phone);
    phone.client.taps.take();
    await reportTap(phone);
    expect(phone.client.taps.take()).toBeNull();
  });

  test('is ignored for an organization that the user has left', async () => {
    const phone = await scriptedPhone();
    await reportTap(phone, { ...target, orgId: randomUUID() });
    expect(phone.client.taps.take()).toBeNull();
  });
});

describe.each(['notifications', 'criticalSound'])(
  'the %s permission',
  check => {
    /** Revokes the permission while the app is in the background. `fix` grants it again. */
    async function revokePermission(phone) {
      let status = 'blocked';
      Object.assign(phone.client.device.readiness, {
        report: async () => ({ [check]: status }),
        fix: async () => {
          status = 'ready';
        },
      });
      phone.setActive(false);
      phone.setActive(true);
      await pass();
    }

    test('is reported as blocked when the app returns to the foreground', async () => {
      const phone = await scriptedPhone();
      await revokePermission(phone);
      expect(phone.state('notifications').readiness[check]).toBe('blocked');
    });

    test('is reported as ready once the user has fixed it', async () => {
      const phone = await scriptedPhone();
      await revokePermission(phone);
      await phone.client.readiness.fix(check);
      expect(phone.state('notifications').readiness[check]).toBe('ready');
    });
  },
);
