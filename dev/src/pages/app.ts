import type { Client } from '@turnout/mobile/src/client';
import { createBrowserScreen } from '@turnout/web/src/device/screen';
import { startApp } from '@turnout/web/src/startApp';
import { StreetMapView } from '../map';
import { sitePaths } from '../site/paths';
import { createPhoneDevice } from '../standIns/device';
import { GridMapView } from '../standIns/GridMapView';
import { separateHistory } from '../standIns/history';
import { Phone } from '../standIns/phone';

declare global {
  interface Window {
    /** For browser tests and the console. */
    client: Client;
    /** Set by browser tests, where decoding and painting street tiles would dominate each page load. */
    omitStreets?: boolean;
  }
}

if (window.parent !== window) {
  separateHistory();
}

const phone = Phone.ofThisWindow();
phone.set('open', true);
phone.onChange(
  'open',
  open => open || window.location.replace(sitePaths.closed),
);

window.client = startApp(
  await createPhoneDevice(phone),
  createBrowserScreen(window.omitStreets ? GridMapView : StreetMapView),
);
window.phone = phone;
