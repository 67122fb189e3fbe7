import { createClient } from '@turnout/mobile/src/client';
import { noop } from 'es-toolkit';
import { createRoot } from 'react-dom/client';
import { HomeScreen } from '../panel/HomeScreen';
import { createPhoneDevice } from '../standIns/device';
import { Phone } from '../standIns/phone';

const phone = Phone.ofThisWindow();
phone.set('open', false);
const device = await createPhoneDevice(phone);

// Plays Android's background service: a client with no screens, which leaves taps to the app.
const service = createClient({
  ...device,
  lifecycle: { isActive: () => false, subscribe: () => noop },
  push: { ...device.push, onOpen: () => noop },
});
if (phone.get('registered')) {
  await service.start();
}

phone.follow('open', async open => {
  if (open) {
    await service.stop();
    window.location.replace('/');
  }
});

createRoot(document.getElementById('root')!).render(
  <HomeScreen phone={phone} />,
);
window.phone = phone;
