import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import {
  maxFontScale,
  radius,
  shadow,
  size,
  space,
  themedStyles,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FadeInView } from './FadeInView';
import { FontScaleLimit } from './FontScaleLimit';
import { IconCircle, type IconName } from './Icon';
import { Layer } from './Layer';
import { Scrim } from './Scrim';

export interface Question {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  /** Goes under the body. */
  detail?: ReactNode;
  confirmLabel: string;
  /** Null for news that leaves nothing to choose. */
  cancelLabel?: string | null;
  /** Runs on confirming. If it fails, the dialog stays open and says why. */
  action?(): unknown;
}

interface ConfirmDialogProps extends Question {
  onAnswer(confirmed: boolean): void;
}

export function ConfirmDialog({
  icon,
  tone = 'primary',
  title,
  body,
  detail,
  confirmLabel,
  cancelLabel,
  action,
  onAnswer,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const run = useExclusiveMutation({
    mutationFn: async () => action?.(),
    onSuccess: () => onAnswer(true),
  });
  const cancel = () => {
    if (!run.isPending) {
      onAnswer(false);
    }
  };

  return (
    <Layer label={title} onClose={cancel}>
      <Scrim onPress={cancel} />
      <View
        style={[
          styles.stage,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <FadeInView slide style={styles.card}>
          {/* Takes the initial focus, so that a user who is typing does not answer with the space bar. */}
          <ScrollView
            tabIndex={0}
            style={styles.noFocusRing}
            contentContainerStyle={styles.content}
          >
            {!hasLargeText && (
              <View style={styles.icon}>
                <IconCircle name={icon} tone={tone} />
              </View>
            )}
            <AppText
              role="heading"
              aria-level={2}
              variant="section"
              centred
              maxFontSizeMultiplier={maxFontScale.title}
            >
              {title}
            </AppText>
            {!!body && (
              <AppText tone="muted" centred>
                {body}
              </AppText>
            )}
            {detail}
          </ScrollView>
          <View style={styles.footer}>
            <FontScaleLimit>
              <ErrorBanner error={run.error} />
              <ButtonRow>
                {cancelLabel !== null && (
                  <Button
                    compact
                    variant="outlined"
                    tone="neutral"
                    label={cancelLabel ?? t('common.cancel')}
                    onPress={cancel}
                  />
                )}
                <Button
                  compact
                  tone={tone}
                  label={confirmLabel}
                  busy={run.isPending}
                  onPress={run.mutate}
                />
              </ButtonRow>
            </FontScaleLimit>
          </View>
        </FadeInView>
      </View>
    </Layer>
  );
}

const useStyles = themedStyles(colors => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  card: {
    ...shadow.lg,
    flexShrink: 1,
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  noFocusRing: { outlineWidth: 0, outlineStyle: 'solid' },
  icon: { alignItems: 'center' },
  footer: { gap: space.md, padding: space.xl, paddingTop: space.md },
}));
