import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { useDutyControls } from '../../hooks/useDutyControls';
import { useLowBandwidth } from '../../hooks/useLink';
import {
  Banner,
  Button,
  ErrorBanner,
  Row,
  Section,
  Sheet,
  SwitchRow,
} from '../common';
import { UnconfirmedBanner } from './UnconfirmedBanner';

const permissionLooks = {
  unasked: { icon: 'location-searching', tone: 'neutral' },
  precise: { icon: 'my-location', tone: 'success' },
  approximate: { icon: 'not-listed-location', tone: 'warning' },
  denied: { icon: 'location-disabled', tone: 'warning' },
  off: { icon: 'location-disabled', tone: 'warning' },
} as const;

export function DutySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { openSettings } = useClient().device.location;
  const duty = useDutyControls();
  const { onDuty, permission, policy } = duty;
  const seconds = policy.updateIntervalSec * (useLowBandwidth() ? 2 : 1);
  const { mutate: run, error } = useMutation({
    mutationFn: (change: () => Promise<void>) => change(),
  });
  const permissionLook = permissionLooks[permission];
  const away = duty.elsewhere ? 'elsewhere' : 'otherDevice';

  return (
    <Sheet visible title={t('duty.title')} onClose={onClose}>
      <ErrorBanner error={error} />
      {duty.unconfirmed && <UnconfirmedBanner onDuty={onDuty} />}
      {onDuty && (!!duty.elsewhere || !duty.reportsHere) && (
        <Banner
          icon={duty.elsewhere ? 'domain' : 'devices'}
          title={t(`duty.${away}.title`, { org: duty.elsewhere ?? '' })}
          body={t(`duty.${away}.body`)}
          action={{
            label: t(`duty.${away}.action`),
            onPress: () => run(duty.goOn),
          }}
        />
      )}
      <Section>
        <SwitchRow
          icon="badge"
          tone="success"
          title={t('duty.on')}
          subtitle={t(onDuty ? 'duty.onNote' : 'duty.offNote')}
          value={onDuty}
          onChange={on => run(on ? duty.goOn : duty.goOff)}
        />
        <SwitchRow
          icon={policy.forceSharingOnDuty ? 'lock' : 'share-location'}
          title={t('duty.sharing.title')}
          subtitle={t(
            policy.forceSharingOnDuty
              ? 'duty.sharing.forced'
              : 'duty.sharing.note',
          )}
          value={duty.wantsSharing}
          disabled={policy.forceSharingOnDuty}
          onChange={sharing => run(() => duty.setSharing(sharing))}
        />
      </Section>
      <Section
        note={
          permissionLook.tone === 'warning' && !openSettings
            ? t('duty.permission.inBrowser')
            : undefined
        }
      >
        <Row
          {...permissionLook}
          title={t('duty.permission.title')}
          subtitle={t(`duty.permission.${permission}`)}
        />
        <Row
          icon="battery-4-bar"
          tone="neutral"
          title={t('duty.battery.title')}
          subtitle={t('duty.battery.note', { seconds })}
        />
      </Section>
      {permission === 'unasked' ? (
        <Button
          label={t('duty.permission.allow')}
          onPress={() => run(duty.allowLocation)}
        />
      ) : (
        openSettings && (
          <Button
            variant={permission === 'precise' ? 'outlined' : 'filled'}
            label={t('duty.permission.openSettings')}
            onPress={() => run(openSettings)}
          />
        )
      )}
    </Sheet>
  );
}
