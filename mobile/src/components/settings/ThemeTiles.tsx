import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { space } from '../../theme';
import { AppText, Card, Icon, SectionLabel } from '../common';

const tiles = [
  { theme: 'light', icon: 'light-mode' },
  { theme: 'dark', icon: 'dark-mode' },
  { theme: 'system', icon: 'brightness-auto' },
] as const;

export function ThemeTiles() {
  const { t } = useTranslation();
  const { stores } = useClient();
  const chosen = useStoreOf('settings', state => state.theme);
  const title = t('settings.sections.theme');

  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <View role="radiogroup" aria-label={title} style={styles.tiles}>
        {tiles.map(({ theme, icon }) => {
          const selected = theme === chosen;
          return (
            <Card
              key={theme}
              role="radio"
              aria-checked={selected}
              selected={selected}
              onPress={() => stores.settings.setState({ theme })}
              style={styles.tile}
            >
              <Icon
                name={icon}
                size={28}
                tone={selected ? 'primary' : 'muted'}
              />
              <AppText
                variant="label"
                tone={selected ? 'primary' : 'default'}
                maxFontSizeMultiplier={1.5}
              >
                {t(`settings.theme.${theme}`)}
              </AppText>
              <View style={styles.tick}>
                {selected && (
                  <Icon name="check-circle" size={18} tone="primary" />
                )}
              </View>
            </Card>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingBottom: space.xs },
  tiles: { flexDirection: 'row', gap: space.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
});
