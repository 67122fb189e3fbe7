import { StyleSheet } from 'react-native';
import { radius, size, space, useTheme, white } from '../../theme';
import { AppText, Icon, Touchable, type Action } from '../common';

export interface AlertAction extends Action {
  variant: 'primary' | 'secondary' | 'success' | 'danger';
}

/** A button on the solid background of a full-screen alert. */
export function FullScreenAlertButton({
  label,
  icon,
  variant,
  disabled,
  onPress,
}: AlertAction & { disabled: boolean }) {
  const { danger, success } = useTheme().colors;
  const { solid: backgroundColor, onSolid: color } = {
    primary: { solid: white, onSolid: danger.solid },
    secondary: { solid: 'transparent', onSolid: white },
    success,
    danger,
  }[variant];
  const isSecondary = variant === 'secondary';

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, !isSecondary && styles.large, { backgroundColor }]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText
        variant={isSecondary ? 'cardTitle' : 'button'}
        color={color}
        centred
        // The buttons do not scroll, so larger labels would push the alert's text off the screen.
        maxFontSizeMultiplier={1.4}
        style={[styles.label, !isSecondary && styles.largeLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: white,
    outlineOffset: 2,
  },
  large: { minHeight: 68 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
});
