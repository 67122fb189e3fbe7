import { useAlertList } from '../../hooks/useAlertList';
import { useIsAdmin } from '../../hooks/useOrg';
import { OwnAnswer } from './OwnAnswer';
import { TallyLink } from './TallyLink';

/** The foot of a critical message: the count for an admin, and for anyone else their own answer. */
export function AlertReceipt({ alertId }: { alertId: string }) {
  const isAdmin = useIsAdmin();
  const alert = useAlertList().find(({ id }) => id === alertId);
  return isAdmin ? (
    <TallyLink alertId={alertId} alert={alert} />
  ) : (
    alert && <OwnAnswer alert={alert} />
  );
}
