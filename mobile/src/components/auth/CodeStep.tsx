import { useMutation } from '@tanstack/react-query';
import { limits } from '@turnout/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../api/errors';
import { space } from '../../theme';
import { AppText, Button, CodeInput, ErrorBanner, showToast } from '../common';

const resendAfterSec = 20;

interface CodeStepProps {
  label: string;
  submitLabel: string;
  changeLabel: string;
  verify(code: string): Promise<unknown>;
  resend(): Promise<unknown>;
  onChangeAddress(): void;
}

/** Takes the one-time code that was just sent. */
export function CodeStep({
  label,
  submitLabel,
  changeLabel,
  verify,
  resend,
  onChangeAddress,
}: CodeStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [waitSec, setWaitSec] = useState(resendAfterSec);

  useEffect(() => {
    if (waitSec > 0) {
      const timer = setTimeout(() => setWaitSec(waitSec - 1), 1000);
      return () => clearTimeout(timer);
    }
  }, [waitSec]);

  const changeCode = (nextCode: string) => {
    setCode(nextCode);
    setError(undefined);
  };
  const verifying = useMutation({
    mutationFn: (completeCode: string) => verify(completeCode),
    onError: failure => setError(errorText(failure)),
  });
  const resending = useMutation({
    mutationFn: () => resend(),
    onSuccess() {
      changeCode('');
      setWaitSec(resendAfterSec);
      showToast(t('auth.code.resent'));
    },
  });
  const submitCode = (enteredCode: string) => {
    if (enteredCode.length < limits.codeLength) {
      setError(t('auth.code.incomplete'));
    } else if (!verifying.isPending) {
      verifying.mutate(enteredCode);
    }
  };

  return (
    <>
      <CodeInput
        autoFocus
        kind="oneTime"
        label={label}
        value={code}
        error={error}
        onChange={changeCode}
        onComplete={submitCode}
      />
      <ErrorBanner error={resending.error} />
      <Button
        label={submitLabel}
        busy={verifying.isPending}
        onPress={() => submitCode(code)}
      />
      <View style={styles.links}>
        <Button
          compact
          variant="text"
          label={changeLabel}
          onPress={onChangeAddress}
        />
        {waitSec > 0 ? (
          <AppText variant="label" tone="muted" style={styles.countdown}>
            {t('auth.code.resendIn', { seconds: waitSec })}
          </AppText>
        ) : (
          <Button
            compact
            variant="text"
            label={t('auth.code.resend')}
            busy={resending.isPending}
            onPress={resending.mutate}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  countdown: { paddingHorizontal: space.md, fontWeight: '400' },
});
