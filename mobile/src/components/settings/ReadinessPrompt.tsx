import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { Banner, showError } from '../common';

/** What would leave an alert unheard, worst first. */
const essential = ['notifications', 'sound', 'criticalSound'] as const;

/** Stays in view until alerts can be heard. It gives the reason before the system asks. */
export function ReadinessPrompt() {
  const { t } = useTranslation();
  const { readiness } = useClient();
  const navigation = useNavigation();
  const report = useStoreOf('notifications', state => state.readiness);
  const check = essential.find(each => (report[each] ?? 'ready') !== 'ready');
  if (!check) {
    return null;
  }

  return (
    <Banner
      flush
      tone="warning"
      icon="notifications-off"
      title={t(`settings.readiness.${check}.problem`)}
      body={t(`settings.readiness.${check}.why`)}
      action={
        report[check] === 'unasked' || check === 'sound'
          ? {
              label: t('settings.readiness.allow'),
              onPress: () => readiness.fix(check).catch(showError),
            }
          : {
              label: t('settings.readiness.fix'),
              onPress: () => navigation.navigate('Readiness'),
            }
      }
    />
  );
}
