import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import {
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
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.icon}>
              <IconCircle name={icon} tone={tone} />
            </View>
            <AppText role="heading" aria-level={2} variant="section" centred>
              {title}
            </AppText>
            {!!body && (
              <AppText tone="muted" centred>
                {body}
              </AppText>
            )}
            {detail}
            <ErrorBanner error={run.error} />
            <View style={styles.buttons}>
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
            </View>
          </ScrollView>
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
  content: { gap: space.md, padding: space.xl },
  icon: { alignItems: 'center' },
  buttons: { paddingTop: space.md },
}));
