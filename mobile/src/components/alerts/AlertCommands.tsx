import type { Alert } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { Button, ButtonRow, useConfirm } from '../common';
import { useRelay } from './useRelay';

/** What an admin can do about an open alert. */
export function AlertCommands({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { alerts } = useClient();
  const confirm = useConfirm();
  const relay = useRelay(alert);
  const { kind } = alert;
  const label = t(`alerts.end.${kind}.action`);

  const end = () =>
    confirm({
      icon: 'notifications-off',
      tone: 'danger',
      title: t(`alerts.end.${kind}.title`),
      body: t(`alerts.end.${kind}.body`),
      confirmLabel: label,
      action: () => alerts.end(alert),
    });

  return (
    <ButtonRow>
      {relay && <Button compact tone="danger" {...relay} />}
      <Button
        compact
        variant="tinted"
        tone="danger"
        label={label}
        onPress={end}
      />
    </ButtonRow>
  );
}
