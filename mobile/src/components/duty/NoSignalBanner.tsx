import { freshnessOf, type OrgPolicy } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useStoreOf } from '../../hooks/useClient';
import { useLasting } from '../../hooks/useLasting';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/time';
import { Banner } from '../common';

/** A receiver that has just started can return a cached fix before its first real one. */
const warmUpMs = 3000;

/** Shows while this device's latest fix is stale, which is when the team sees its marker grey. */
export function NoSignalBanner({ policy }: { policy: OrgPolicy }) {
  const { t } = useTranslation();
  const fixAt = useStoreOf('location', state => state.fix?.at);
  const now = useNow();
  const ageMs = now - (fixAt ?? now);
  const isStale = useLasting(freshnessOf(ageMs, policy) !== 'fresh', warmUpMs);
  return (
    isStale && (
      <Banner
        flush
        tone="warning"
        icon="gps-off"
        title={t('duty.noSignal.title')}
        body={t('duty.noSignal.body', { age: formatAge(ageMs) })}
      />
    )
  );
}
