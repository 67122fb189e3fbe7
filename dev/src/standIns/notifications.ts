import type { Background } from '@turnout/mobile/src/device/background';
import type {
  NotificationTray,
  PushGateway,
} from '@turnout/mobile/src/device/push';
import { noop } from 'es-toolkit';
import type { Phone } from './phone';

export const createPush = (phone: Phone): PushGateway => ({
  register: async token => phone.set('registered', token !== null),
  onMessage: () => noop,
  onOpen: listener =>
    phone.follow('tap', tap => {
      if (tap) {
        phone.set('tap', null);
        listener(tap);
      }
    }),
  async showLocal(notification) {
    if (phone.get('readiness').notifications === 'blocked') {
      return;
    }
    phone.set('tray', [
      { ...notification, tapId: crypto.randomUUID() },
      ...phone.get('tray').filter(({ id }) => id !== notification.id),
    ]);
  },
});

export const createTray = (phone: Phone): NotificationTray => ({
  dismiss: async id => phone.dismiss(id),
  dismissAll: async () => phone.set('tray', []),
});

export const createBackground = (phone: Phone): Background => ({
  show: status => phone.set('ongoing', status),
  onGoOffDuty: listener =>
    phone.onChange('offDutyTap', tapped => {
      if (tapped) {
        phone.set('offDutyTap', false);
        listener();
      }
    }),
});
