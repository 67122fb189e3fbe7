import { useTranslation } from 'react-i18next';
import type { IconName } from '../components/common';
import type { ReadinessCheck } from '../device/readiness';
import { useClient, useStoreOf } from './useClient';

export interface ReadinessItem {
  icon: IconName;
  title: string;
  detail: string;
  ready: boolean;
  fix?: { label: string; run(): unknown };
}

const systemIcons: Record<ReadinessCheck, IconName> = {
  notifications: 'notifications',
  sound: 'volume-up',
  criticalSound: 'do-not-disturb-off',
  fullScreen: 'fullscreen',
  battery: 'battery-saver',
};

function useLocationItem(): ReadinessItem {
  const { t } = useTranslation();
  const { location, device } = useClient();
  const permission = useStoreOf('location', state => state.permission);
  const { openSettings } = device.location;
  const item: ReadinessItem = {
    icon: 'my-location',
    title: t('settings.readiness.location.title'),
    detail: t(`settings.readiness.location.${permission}`),
    ready: permission === 'precise',
  };

  if (item.ready) {
    return item;
  }
  if (permission === 'unasked') {
    return {
      ...item,
      fix: {
        label: t('settings.readiness.allow'),
        run: () => location.requestPermission(),
      },
    };
  }
  return openSettings
    ? {
        ...item,
        fix: {
          label: t('settings.readiness.fix'),
          run: () => openSettings().then(() => location.recheck()),
        },
      }
    : {
        ...item,
        detail: `${item.detail} ${t('settings.readiness.inBrowser')}`,
      };
}

function useSystemItems(): ReadinessItem[] {
  const { t } = useTranslation();
  const { readiness, device } = useClient();
  const report = useStoreOf('notifications', state => state.readiness);
  const checks = (Object.keys(systemIcons) as ReadinessCheck[]).filter(
    check => report[check],
  );

  return checks.map(check => {
    const item = {
      icon: systemIcons[check],
      title: t(`settings.readiness.${check}.title`),
      ready: report[check] === 'ready',
    };
    if (item.ready) {
      return { ...item, detail: t(`settings.readiness.${check}.ready`) };
    }
    const detail = `${t(`settings.readiness.${check}.problem`)}. ${t(`settings.readiness.${check}.why`)}`;
    const blocked = report[check] === 'blocked';
    // A page can neither ask again nor open the browser's settings.
    if (blocked && check === 'notifications' && !device.location.openSettings) {
      return {
        ...item,
        detail: `${detail} ${t('settings.readiness.inBrowser')}`,
      };
    }
    const label = t(
      blocked ? 'settings.readiness.fix' : 'settings.readiness.allow',
    );
    return { ...item, detail, fix: { label, run: () => readiness.fix(check) } };
  });
}

function useConnectionItem(): ReadinessItem {
  const { t } = useTranslation();
  const { connection } = useClient();
  const phase = useStoreOf('connection', state => state.phase);
  const ready = phase === 'live' || phase === 'syncing';
  return {
    icon: 'cell-tower',
    title: t('settings.readiness.connection.title'),
    detail: t(`settings.readiness.connection.${phase}`),
    ready,
    ...(!ready && {
      fix: {
        label: t('settings.readiness.connection.retry'),
        run: () => connection.hurry(),
      },
    }),
  };
}

/** All that decides whether this device can be seen and alerted. */
export const useReadiness = (): ReadinessItem[] => [
  useLocationItem(),
  ...useSystemItems(),
  useConnectionItem(),
];
