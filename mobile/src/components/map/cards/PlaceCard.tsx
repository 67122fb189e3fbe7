import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { shadow, size, space, type Tone } from '../../../theme';
import { AppText, Card, IconButton } from '../../common';

interface PlaceCardProps {
  /** Its accessible name. */
  label: string;
  emblem: ReactNode;
  title: string;
  badge?: ReactNode;
  subtitle?: string;
  stripe?: Tone;
  onClose?(): void;
  children: ReactNode;
}

/** The frame of the card that floats over a map's foot. It scrolls where there is no room. */
export function PlaceCard({
  label,
  emblem,
  title,
  badge,
  subtitle,
  stripe,
  onClose,
  children,
}: PlaceCardProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Card
      flush
      role="region"
      aria-label={label}
      stripe={stripe}
      style={styles.card}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.top}>
          {!hasLargeText && <View style={styles.emblem}>{emblem}</View>}
          <View style={styles.words}>
            <View style={styles.titleLine}>
              <AppText
                role="heading"
                aria-level={2}
                variant="section"
                maxFontSizeMultiplier={1.5}
                style={styles.title}
              >
                {title}
              </AppText>
              {badge && <View style={styles.badge}>{badge}</View>}
            </View>
            {!!subtitle && (
              <AppText variant="small" tone="muted">
                {subtitle}
              </AppText>
            )}
          </View>
          {onClose && (
            <IconButton
              icon="close"
              tone="neutral"
              label={t('common.close')}
              onPress={onClose}
              style={styles.close}
            />
          )}
        </View>
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...shadow.lg, flexShrink: 1, width: '100%', maxWidth: size.dialog },
  content: { padding: space.md, paddingTop: space.sm },
  top: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.sm,
  },
  emblem: {
    alignSelf: 'flex-start',
    marginTop: space.xs,
    marginRight: space.md,
  },
  words: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  title: { maxWidth: '100%' },
  badge: { maxWidth: '100%' },
  close: { alignSelf: 'flex-start', marginRight: -space.sm },
});
