import { createTray } from '@turnout/mobile/src/native/notifications/tray';
import { getLastNotification } from '../support/native-modules';
import {
  criticalNotification,
  messageNotification,
} from '../support/notifications';

const { showLocal } = createTray();

test.each([
  ['message', messageNotification],
  ['silent', { ...messageNotification, sound: false }],
  ['critical', { ...criticalNotification, sound: false }],
])('uses the %s channel', async (channelId, notification) => {
  await showLocal(notification);
  expect(getLastNotification().android.channelId).toBe(channelId);
});

test('escapes HTML in user text', async () => {
  await showLocal({
    ...messageNotification,
    title: '<b>Chief</b>',
    body: 'O2 <19% & falling\nExit',
  });
  expect(getLastNotification()).toMatchObject({
    title: '&lt;b&gt;Chief&lt;/b&gt;',
    body: 'O2 &lt;19% &amp; falling<br>Exit',
  });
});

test('displays a notification with an empty body', async () => {
  await showLocal({ ...messageNotification, body: '' });
  expect(getLastNotification().id).toBe(messageNotification.id);
});

test('launches the app on tap', async () => {
  await showLocal(messageNotification);
  expect(getLastNotification().android.pressAction).toMatchObject({
    launchActivity: 'default',
  });
});

test('launches the app full screen for a critical alert', async () => {
  await showLocal(criticalNotification);
  expect(getLastNotification().android.fullScreenAction).toMatchObject({
    launchActivity: 'default',
  });
});
