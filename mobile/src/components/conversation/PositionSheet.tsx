import { useQuery } from '@tanstack/react-query';
import { limits, Pin } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../api/errors';
import { useClient } from '../../hooks/useClient';
import { useDistanceText } from '../../hooks/usePlaceText';
import { useSubmit } from '../../hooks/useSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { Banner, Button, ErrorBanner, FormField, Sheet } from '../common';
import { InsetCard } from '../comms/InsetCard';
import { PinCard } from '../comms/PinCard';

const Label = Pin.pick({ label: true });

interface PositionSheetProps {
  conversationId: string;
  onClose(): void;
}

export function PositionSheet({ conversationId, onClose }: PositionSheetProps) {
  const { t } = useTranslation();
  const { location, messages } = useClient();
  const distanceText = useDistanceText();
  const form = useZodForm(Label, { label: '' });
  const position = useQuery({
    queryKey: ['ownPosition'],
    queryFn: () => location.current(),
    gcTime: 0,
  });
  const fix = position.data;
  const { submit, busy, error } = useSubmit(form, async ({ label }) => {
    if (fix) {
      await messages.sendPin(conversationId, {
        lat: fix.lat,
        lng: fix.lng,
        label,
      });
      onClose();
    }
  });

  return (
    <Sheet visible title={t('comms.pin.title')} onClose={onClose}>
      {fix && (
        <PinCard
          pin={{
            ...fix,
            label: t('comms.pin.within', {
              distance: distanceText(fix.accuracyM),
            }),
          }}
        />
      )}
      {position.isPending && (
        <InsetCard
          icon="location-searching"
          title={t('comms.pin.finding')}
          detail={t('comms.pin.findingHint')}
        />
      )}
      {position.isError && (
        <Banner
          tone="warning"
          title={errorText(position.error)}
          action={{ label: t('common.retry'), onPress: position.refetch }}
        />
      )}
      <FormField
        control={form.control}
        name="label"
        label={t('comms.pin.label')}
        placeholder={t('comms.attach.optional')}
        maxChars={limits.pinLabelChars}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button
        icon="send"
        label={t('comms.composer.send')}
        disabled={!fix}
        busy={busy}
        onPress={submit}
      />
    </Sheet>
  );
}
