import { MaydayStatus } from './MaydayStatus';
import { UnsentAlerts } from './UnsentAlerts';
import { UnsentHelpRequest } from './UnsentHelpRequest';

/** What every screen says of the user's own urgent traffic. Usually nothing. */
export function UrgentStrips() {
  return (
    <>
      <MaydayStatus />
      <UnsentHelpRequest />
      <UnsentAlerts />
    </>
  );
}
