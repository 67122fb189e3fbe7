import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountExits } from '../../hooks/useAccountExits';
import { useStoreOf } from '../../hooks/useClient';
import { AppText, Button } from '../common';

/** The ways out for someone who has no Settings yet. */
export function AccountFooter() {
  const { t } = useTranslation();
  const identifier = useStoreOf(
    'session',
    state => state.user?.phoneOrEmail ?? '',
  );
  const { signOut, deleteAccount } = useAccountExits();
  return (
    <View>
      <AppText variant="small" tone="muted" centred>
        {t('auth.signedInAs', { identifier })}
      </AppText>
      <View style={styles.links}>
        <Button
          compact
          variant="text"
          tone="neutral"
          label={t('settings.signOut.label')}
          onPress={signOut}
        />
        <Button
          compact
          variant="text"
          tone="neutral"
          label={t('settings.deleteAccount.label')}
          onPress={deleteAccount}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
