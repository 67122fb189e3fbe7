import { useMutation } from '@tanstack/react-query';
import { limits } from '@turnout/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../api/errors';
import {
  Button,
  ButtonRow,
  CodeInput,
  ErrorBanner,
  showToast,
} from '../common';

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

  const type = (typed: string) => {
    setCode(typed);
    setError(undefined);
  };
  const verifying = useMutation({
    mutationFn: (typed: string) => verify(typed),
    onError: failure => setError(errorText(failure)),
  });
  const resending = useMutation({
    mutationFn: () => resend(),
    onSuccess() {
      type('');
      setWaitSec(resendAfterSec);
      showToast(t('auth.code.resent'));
    },
  });
  const submit = () =>
    code.length === limits.codeLength
      ? verifying.mutate(code)
      : setError(t('auth.code.incomplete'));

  return (
    <>
      <CodeInput
        autoFocus
        kind="oneTime"
        label={label}
        value={code}
        error={error}
        onChange={type}
        onComplete={verifying.mutate}
      />
      <ErrorBanner error={resending.error} />
      <Button label={submitLabel} busy={verifying.isPending} onPress={submit} />
      <ButtonRow>
        <Button
          compact
          variant="text"
          label={changeLabel}
          onPress={onChangeAddress}
        />
        <Button
          compact
          variant="text"
          label={
            waitSec > 0
              ? t('auth.code.resendIn', { seconds: waitSec })
              : t('auth.code.resend')
          }
          disabled={waitSec > 0}
          busy={resending.isPending}
          onPress={resending.mutate}
        />
      </ButtonRow>
    </>
  );
}
