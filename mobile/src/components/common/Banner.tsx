import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { errorText } from '../../api/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { radius, size, space, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';

const toneIcons: Record<Tone, IconName> = {
  primary: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

interface BannerProps {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Square, to run from edge to edge under a header. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  body,
  tone = 'primary',
  icon,
  action,
  flush,
  style,
}: BannerProps) {
  const { tint } = useTheme().colors[tone];
  const urgent = tone === 'danger' || tone === 'warning';
  useAnnouncement(urgent ? title : undefined);
  // A flush banner does not scroll away, so its height must stay bounded.
  const maxFontScale = flush ? 1.4 : 2;
  const isActionBelow = useHasLargeText() && !flush;
  const actionButton = action && (
    <Button
      {...action}
      compact
      variant="text"
      tone={tone}
      style={isActionBelow ? styles.actionBelow : styles.actionBeside}
    />
  );

  return (
    <View
      role={urgent ? 'alert' : 'status'}
      style={[
        styles.banner,
        !flush && styles.rounded,
        { backgroundColor: tint },
        style,
      ]}
    >
      <Icon name={icon ?? toneIcons[tone]} size={22} tone={tone} />
      <View style={styles.text}>
        <AppText
          variant="label"
          tone={tone}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </AppText>
        {!!body && (
          <AppText
            variant="small"
            tone={tone}
            maxFontSizeMultiplier={maxFontScale}
          >
            {body}
          </AppText>
        )}
        {isActionBelow && actionButton}
      </View>
      {!isActionBelow && actionButton}
    </View>
  );
}

/** Why a request failed; nothing while there is no error. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger" title={errorText(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  rounded: { borderRadius: radius.md },
  text: { flex: 1, gap: 2, paddingVertical: space.md },
  actionBelow: { alignSelf: 'flex-start', marginLeft: -space.md },
  actionBeside: { maxWidth: '40%', marginRight: -space.md },
});
