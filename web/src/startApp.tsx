import { App } from '@turnout/mobile/src/App';
import { createClient, type Client } from '@turnout/mobile/src/client';
import type { Device, ScreenDevice } from '@turnout/mobile/src/device';
import { createRoot } from 'react-dom/client';
import { holdDroppedFiles } from './device/pickers';
import './page.css';

/** Builds a client on these adapters, and draws its screens on the page. */
export function startApp(device: Device, screen: ScreenDevice): Client {
  holdDroppedFiles();
  const client = createClient(device);
  client.start();
  const root = Object.assign(document.createElement('div'), { id: 'root' });
  document.body.append(root);
  createRoot(root).render(<App client={client} screen={screen} />);
  return client;
}
