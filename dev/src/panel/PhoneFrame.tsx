import { useState } from 'react';
import { sitePaths } from '../site/paths';
import type { Phone } from '../standIns/phone';
import { Icon } from './Icon';
import { usePhoneState } from './usePhoneState';

const networkIcons = {
  good: 'wifi',
  metered: 'signal_cellular_alt',
  constrained: 'satellite_alt',
  airplane: 'airplanemode_active',
};

interface PhoneFrameProps {
  phone: Phone;
  /** Whether the panel's controls apply to this phone. */
  isSelected: boolean;
}

export function PhoneFrame({ phone, isSelected }: PhoneFrameProps) {
  // From here on, the page in the frame opens and closes the app by itself.
  const [firstPage] = useState(phone.get('open') ? '/' : sitePaths.closed);
  const network = usePhoneState(phone, 'network');
  const locating = usePhoneState(phone, 'locating');
  const sounding = usePhoneState(phone, 'sounding');
  const tray = usePhoneState(phone, 'tray');
  return (
    <div className={isSelected ? 'phone selected' : 'phone'}>
      <div className="status-bar">
        <strong>{phone.name}</strong>
        {tray.length > 0 && <Icon name="notifications" />}
        {sounding && <Icon name="volume_up" />}
        {locating && <Icon name="near_me" />}
        <Icon name={networkIcons[network]} />
      </div>
      <iframe name={phone.name} title={phone.name} src={firstPage} />
    </div>
  );
}
