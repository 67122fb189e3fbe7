import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDutyControls } from '../../hooks/useDutyControls';
import { canLocate } from '../../stores/locationStore';
import { Banner } from '../common';
import { DutySheet } from './DutySheet';
import { NoSignalBanner } from './NoSignalBanner';
import { UnconfirmedBanner } from './UnconfirmedBanner';

/** Says so whenever the team does not see what the duty switch suggests. */
export function DutyBanner() {
  const { t } = useTranslation();
  const duty = useDutyControls();
  const [sheetOpen, setSheetOpen] = useState(false);
  const blocked = duty.reportsHere && !canLocate(duty.permission);

  return (
    <>
      {duty.onDuty && !duty.sharing ? (
        <Banner
          flush
          tone={blocked ? 'warning' : 'neutral'}
          icon="location-off"
          title={t(blocked ? 'duty.locationOff' : 'duty.sharingOff')}
          action={{ label: t('duty.fix'), onPress: () => setSheetOpen(true) }}
        />
      ) : (
        duty.unconfirmed && <UnconfirmedBanner flush onDuty={duty.onDuty} />
      )}
      {duty.reportsHere && duty.sharing && (
        <NoSignalBanner policy={duty.policy} />
      )}
      {sheetOpen && <DutySheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}
