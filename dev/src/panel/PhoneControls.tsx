import type { Phone } from '../standIns/phone';
import { Choice } from './Choice';
import { Icon } from './Icon';
import { PositionControl } from './PositionControl';
import { Section } from './Section';
import { Tray } from './Tray';
import { usePhoneState } from './usePhoneState';

const networks = {
  good: 'Good',
  metered: 'Metered',
  constrained: 'Constrained',
  airplane: 'Airplane',
};

const permissions = {
  precise: 'Precise',
  approximate: 'Approximate',
  denied: 'Denied',
  unasked: 'Not asked yet',
  off: 'Location off',
};

export function PhoneControls({ phone }: { phone: Phone }) {
  const open = usePhoneState(phone, 'open');
  const network = usePhoneState(phone, 'network');
  const permission = usePhoneState(phone, 'locationPermission');
  const readiness = usePhoneState(phone, 'readiness');
  return (
    <>
      <button onClick={() => phone.set('open', !open)}>
        <Icon name="power_settings_new" />
        {open ? 'Close the app' : 'Open the app'}
      </button>
      <Section icon="signal_cellular_alt" title="Network">
        <Choice
          label="Network"
          options={networks}
          value={network}
          onChange={kind => phone.setNetwork(kind)}
        />
      </Section>
      <Section icon="notifications" title="Notifications">
        <Choice
          label="Notification permission"
          options={{ ready: 'Allowed', blocked: 'Blocked' }}
          value={readiness.notifications === 'ready' ? 'ready' : 'blocked'}
          onChange={notifications =>
            phone.set('readiness', { ...readiness, notifications })
          }
        />
        <Tray phone={phone} />
      </Section>
      <Section icon="my_location" title="Position">
        <PositionControl phone={phone} />
      </Section>
      <Section icon="lock_open" title="Location permission">
        <Choice
          label="Location permission"
          options={permissions}
          value={permission}
          onChange={value => phone.set('locationPermission', value)}
        />
      </Section>
    </>
  );
}
