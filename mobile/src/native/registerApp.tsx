import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { App } from '../App';
import { createClient, type Client } from '../client';
import type { ScreenDevice } from '../device';
import type { PhoneDevice } from './device';

/** Creates the one client that the screens and Android's foreground service share. */
export function registerApp(device: PhoneDevice, screen: ScreenDevice): Client {
  const client = createClient(device);
  void client.start();

  const Root = () => <App client={client} screen={screen} />;
  AppRegistry.registerComponent(name, () => Root);

  for (const [taskKey, runTask] of Object.entries(device.headlessTasks)) {
    AppRegistry.registerHeadlessTask(taskKey, () => async () => {
      await client.start();
      if (client.stores.session.getState().phase === 'signedIn') {
        await runTask();
      } else {
        // The process was killed during sign-out, before the service was disabled.
        await device.push.register(null);
      }
    });
  }
  return client;
}
