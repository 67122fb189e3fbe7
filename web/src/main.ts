import './noEval';
import { createBrowserDevice } from './device';
import { createDesktopNotifications } from './device/notifications';
import { createBrowserScreen } from './device/screen';
import { MapView } from './map';
import { startApp } from './startApp';

startApp(
  {
    ...createBrowserDevice(window.location.origin, 'turnout'),
    ...createDesktopNotifications(),
  },
  createBrowserScreen(MapView),
);
