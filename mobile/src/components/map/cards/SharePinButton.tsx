import { useNavigation } from '@react-navigation/native';
import type { Pin } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common';

export function SharePinButton({ lat, lng, label }: Pin) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="outlined"
      icon="place"
      label={t('map.card.sharePin')}
      onPress={() => navigation.navigate('SharePin', { lat, lng, label })}
    />
  );
}
