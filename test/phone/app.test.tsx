import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { stackScreens } from '@turnout/mobile/src/navigation/stackScreens';
import { randomUUID } from 'node:crypto';
import { Dimensions, Platform } from 'react-native';
import MapView from 'react-native-maps';
import {
  fillField,
  headlessTasks,
  launchApp,
  openUrl,
  pressControl,
} from './support/app';
import { emitLayout } from './support/layout';
import {
  emitPosition,
  getLastNotification,
  mockPickedDocument,
  nativeModules,
  setBuildSettings,
} from './support/native-modules';
import { emitForegroundEvent } from './support/notifications';
import { forkServer } from './support/server';

// The whole app, with its native adapters and React Native's networking, against the real server.

configure({ asyncUtilTimeout: 60_000 });

let server;
let admin;
let member;
let group;
let client;

beforeAll(async () => {
  server = await forkServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  ({ admin, member } = await server.createOrg());
  group = await server.callApi(admin, 'openConversation', {
    body: { type: 'group', title: 'Dock fire', memberIds: [member.userId] },
  });
});

afterEach(() => client.stop());

async function launchAndSignIn({ identifier }) {
  client = await launchApp(server.url);
  await client.session.requestCode(identifier);
  const code = await server.takeCode(identifier);
  await act(() => client.session.signIn(identifier, code));
  await waitFor(() =>
    expect(client.stores.connection.getState().phase).toBe('live'),
  );
}

const resizeWindow = size =>
  Dimensions.set({ window: { ...Dimensions.get('window'), ...size } });

const sendToGroup = (kind, text) =>
  server.callApi(admin, 'sendMessage', {
    body: { clientId: randomUUID(), conversationId: group.id, kind, text },
  });

const expectGroupMessages = expected =>
  waitFor(async () => {
    const { messages } = await server.callApi(admin, 'listMessages', {
      params: { id: group.id },
    });
    expect(messages).toMatchObject(expected);
  });

const expectUnits = expected =>
  waitFor(async () => {
    const { units } = await server.callApi(admin, 'listUnits');
    expect(units).toMatchObject(expected);
  });

test('signs in with a mailed code', async () => {
  client = await launchApp(server.url);
  await fillField('Phone or e-mail', member.identifier);
  await pressControl('button', 'Send code');
  await screen.findByLabelText('Sign-in code');
  await fillField('Sign-in code', await server.takeCode(member.identifier));
  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

test("opens the server's invite link", async () => {
  const otherOrg = await server.createOrg();
  const { code } = await server.callApi(otherOrg.admin, 'createInvite', {
    body: { role: 'guest' },
  });
  await launchAndSignIn(member);
  await openUrl(`${server.url}/join/${code}`);
  expect(await screen.findByText('You are invited')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('disables a foreground service that starts while signed out', async () => {
    client = await launchApp(server.url);
    await headlessTasks.KeepAlive();
    expect(
      nativeModules.ForegroundServiceAndroid.setEnabled,
    ).toHaveBeenLastCalledWith(false);
  });
}

describe('messages', () => {
  beforeEach(() => launchAndSignIn(member));

  test('sends a text', async () => {
    await pressControl('tab', 'Comms');
    await pressControl('button', /Dock fire/);
    await fillField('Message', 'План 火災 🚒');
    await pressControl('button', 'Send');
    await expectGroupMessages([{ text: 'План 火災 🚒' }]);
  });

  test('uploads a file', async () => {
    const name = 'План 火災 100% #2.pdf';
    mockPickedDocument({ name, type: 'application/pdf' }, '%PDF-1.7');
    await openUrl(`turnout://comms/${group.id}`);
    await pressControl('button', 'Attach');
    await pressControl('button', /^File/);
    await screen.findByText(name);
    await pressControl('button', 'Send');
    await expectGroupMessages([{ attachment: { name, sizeBytes: 8 } }]);
  });

  test('opens the conversation of a tapped notification', async () => {
    await sendToGroup('text', 'Staging at pier 4');
    await waitFor(() => expect(getLastNotification()).toBeDefined());
    await act(async () => emitForegroundEvent(getLastNotification()));
    expect(await screen.findByText('Staging at pier 4')).toBeOnTheScreen();
  });
});

describe('critical alert', () => {
  const { TurnoutModule } = nativeModules;

  test('plays the alarm until it is acknowledged', async () => {
    await launchAndSignIn(member);
    await sendToGroup('alert', 'Évacuez 🚒');
    await screen.findAllByText('Évacuez 🚒');
    expect(TurnoutModule.startAlarm).toHaveBeenCalled();
    expect(TurnoutModule.stopAlarm).not.toHaveBeenCalled();

    await waitFor(async () => {
      await pressControl('button', 'Acknowledge');
      expect(TurnoutModule.stopAlarm).toHaveBeenCalled();
    });
  });
});

describe('duty', () => {
  beforeEach(async () => {
    await launchAndSignIn(member);
    await pressControl('switch', 'On duty');
    await expectUnits([expect.anything()]);
  });

  test('sends a fix to the server', async () => {
    await act(async () => emitPosition({ latitude: 41.5 }));
    await expectUnits([{ fix: { lat: 41.5 } }]);
  });

  if (Platform.OS === 'android') {
    test('tells the foreground service that location is shared', () => {
      expect(
        nativeModules.ForegroundServiceAndroid.showStatus,
      ).toHaveBeenLastCalledWith(
        'On duty',
        'Your location is shared.',
        'Go off duty',
        true,
      );
    });

    test('ends from the notification with no screen mounted', async () => {
      await screen.rerenderAsync(<></>);
      await headlessTasks.GoOffDuty();
      await expectUnits([]);
      expect(nativeModules.RNCGeolocation.stopObserving).toHaveBeenCalled();
    });
  }
});

describe('map', () => {
  beforeEach(() =>
    server.callApi(member, 'setDuty', {
      body: { onDuty: true, sharing: true },
    }),
  );

  test('mounts Google Maps in a build with a key', async () => {
    await launchAndSignIn(admin);
    await waitFor(async () => {
      await emitLayout();
      expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
    });
  });

  test('shows only the unit list in a build with no key', async () => {
    setBuildSettings({ hasMapsKey: false });
    await launchAndSignIn(admin);
    await emitLayout();
    expect(await screen.findByText(/M-1/)).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  test('keeps its search and selection when a tablet rotates into the desk', async () => {
    setBuildSettings({ hasMapsKey: false });
    resizeWindow({ width: 820, height: 1180 });
    await launchAndSignIn(admin);
    await fillField('Search units or coordinates', 'M-1');
    await pressControl('button', /^M-1,/);

    await act(async () => resizeWindow({ width: 1180, height: 820 }));
    await screen.findByRole('button', { name: 'Broadcast' });
    expect(screen.getByDisplayValue('M-1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unit M-1')).toBeOnTheScreen();
  });
});

test.each([
  ['phone', { width: 390, height: 844 }],
  ['tablet', { width: 1366, height: 1024 }],
])('renders every screen on a %s', async (_device, size) => {
  resizeWindow(size);
  const alert = await sendToGroup('alert', 'Evacuate');
  const params = {
    conversationId: group.id,
    userId: member.userId,
    alertId: alert.id,
    code: '',
  };
  await launchAndSignIn(admin);

  for (const { path, component } of Object.values(stackScreens)) {
    const filledPath = path.replace(/:(\w+)\??/g, (_, name) => params[name]);
    await openUrl(`turnout://${filledPath}?lat=41.5&lng=-87.5`);
    await emitLayout();
    expect(screen.UNSAFE_queryByType(component)).not.toBeNull();
    await openUrl('turnout://settings');
  }
});
