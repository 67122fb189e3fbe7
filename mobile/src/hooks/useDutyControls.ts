import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/common';
import { useClient, useStoreOf } from './useClient';
import { useLasting } from './useLasting';
import { useActiveOrgId, useOwnId, usePolicy } from './useOrg';
import { useOwnDuty } from './useOwnDuty';

/** The user's duty as screens show it, and changes to it that explain themselves first. */
export function useDutyControls() {
  const { t } = useTranslation();
  const client = useClient();
  const confirm = useConfirm();
  const duty = useOwnDuty();
  const ownId = useOwnId();
  const activeOrgId = useActiveOrgId();
  const activePolicy = usePolicy();
  const org = useStoreOf('directory', s => s.byOrg[duty.orgId ?? '']?.org);
  const inMayday = useStoreOf(
    'directory',
    s => !!s.byOrg[duty.orgId ?? '']?.duties[ownId]?.maydayId,
  );
  const permission = useStoreOf('location', s => s.permission);
  const wish = useStoreOf('settings', s => s.shareLocation);
  const policy = org?.policy ?? activePolicy;

  const mayPrompt = async () =>
    permission !== 'unasked' ||
    confirm({
      icon: 'share-location',
      title: t('duty.reason.title'),
      body: t('duty.reason.body'),
      confirmLabel: t('duty.reason.confirm'),
    });

  const mayLeave = async () =>
    !inMayday ||
    confirm({
      icon: 'sos',
      tone: 'danger',
      title: t('duty.maydayOpen.title'),
      body: t('duty.maydayOpen.body'),
      confirmLabel: t('duty.maydayOpen.confirm'),
    });

  return {
    ...duty,
    unconfirmed: useLasting(duty.unconfirmed),
    /** The organization that they are on duty in, if it is not the one on screen. */
    elsewhere: org?.id === activeOrgId ? undefined : org?.name,
    permission,
    policy,
    wantsSharing: wish || policy.forceSharingOnDuty,
    async goOn() {
      const locates = wish || activePolicy.forceSharingOnDuty;
      if (!locates || (await mayPrompt())) {
        await client.duty.goOnDuty();
      }
    },
    async goOff() {
      if (await mayLeave()) {
        client.duty.goOffDuty();
      }
    },
    async setSharing(sharing: boolean) {
      if (!(sharing && duty.reportsHere) || (await mayPrompt())) {
        await client.duty.setSharing(sharing);
      }
    },
    async allowLocation() {
      if (await mayPrompt()) {
        await client.location.requestPermission();
      }
    },
  };
}
