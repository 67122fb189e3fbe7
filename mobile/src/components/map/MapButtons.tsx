import type { Fix } from '@turnout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocate } from '../../hooks/useFixes';
import { shadow, space, themedStyles, white } from '../../theme';
import { IconButton, type Action } from '../common';

/** A column of buttons in a map's lower right corner, above whatever covers its foot. */
export function MapButtons({
  above,
  children,
}: {
  above: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.column, { bottom: above + space.md }]}>
      {children}
    </View>
  );
}

export function MapButton(action: Required<Action>) {
  return <IconButton {...action} style={useStyles().button} />;
}

export function RecentreButton({ onFound }: { onFound(fix: Fix): void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { locate, locating } = useLocate(onFound);
  return (
    <IconButton
      variant="filled"
      size={56}
      icon={locating ? 'location-searching' : 'my-location'}
      label={t('map.recentre')}
      aria-busy={locating}
      onPress={locate}
      style={styles.recentre}
    />
  );
}

const useStyles = themedStyles(colors => ({
  column: {
    position: 'absolute',
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  button: {
    ...shadow.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  recentre: { ...shadow.lg, borderWidth: 3, borderColor: white },
}));
