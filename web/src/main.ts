import './noEval';
import { createBrowserDevice } from './device';
import { createDesktopNotifications } from './device/notifications';
import { createBrowserScreen } from './device/screen';
import { MapView } from './map';
import { startApp } from './startApp';

const client = startApp(
  {
    ...createBrowserDevice(window.location.origin, 'turnout'),
    ...createDesktopNotifications(),
  },
  createBrowserScreen(MapView),
);

// Nothing drains the outbox once the last tab is closed, so the browser asks first.
window.addEventListener('beforeunload', event => {
  if (client.outbox.items.some(item => item.state !== 'failed')) {
    event.preventDefault();
  }
});
