import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { limits, readInviteCode } from '@turnout/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  Screen,
} from '../../components/common';
import { useScreenDevice } from '../../hooks/useClient';
import { black, radius, size, space, white } from '../../theme';
import type { StackParams } from '../../types/navigation';

export function ScanInviteScreen({
  navigation,
}: NativeStackScreenProps<StackParams, 'ScanInvite'>) {
  const { t } = useTranslation();
  const { Scanner } = useScreenDevice();
  const [unavailable, setUnavailable] = useState<'denied' | 'no_camera'>();
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const typeInstead = () => navigation.popTo('Join');
  const header = <Header title={t('join.scan')} onLeave={typeInstead} />;

  const handleScan = useCallback(
    (text: string) => {
      const code = readInviteCode(text);
      if (code.length !== limits.codeLength) {
        setSawOtherCode(true);
      } else if (navigation.isFocused()) {
        navigation.popTo('Join', { code });
      }
    },
    [navigation],
  );

  if (unavailable) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="no-photography"
          tone="warning"
          title={t(`join.scanner.${unavailable}`)}
          body={t(`join.scanner.${unavailable}Body`)}
          action={{ label: t('join.scanner.type'), onPress: typeInstead }}
        >
          {unavailable === 'denied' && Platform.OS !== 'web' && (
            <Button
              variant="text"
              label={t('join.scanner.settings')}
              onPress={() => Linking.openSettings()}
            />
          )}
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={() => setUnavailable(undefined)}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} layout="full">
      <View style={styles.camera}>
        <Scanner onCode={handleScan} onUnavailable={setUnavailable} />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.guide]}>
        <View style={styles.frame} />
        <Banner
          tone={sawOtherCode ? 'warning' : 'neutral'}
          icon="qr-code-2"
          title={t(
            sawOtherCode ? 'join.scanner.notAnInvite' : 'join.scanner.aim',
          )}
          style={styles.advice}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: black },
  guide: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
    pointerEvents: 'none',
  },
  frame: {
    width: 240,
    height: 240,
    flexShrink: 1,
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: white,
  },
  advice: { width: '100%', maxWidth: size.dialog },
});
