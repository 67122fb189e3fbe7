import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { errorText } from '../../api/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { radius, size, space, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { FontScaleLimit } from './FontScaleLimit';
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

  const banner = (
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
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {!!body && (
          <AppText variant="small" tone={tone}>
            {body}
          </AppText>
        )}
        {isActionBelow && actionButton}
      </View>
      {!isActionBelow && actionButton}
    </View>
  );
  return flush ? <FontScaleLimit>{banner}</FontScaleLimit> : banner;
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
