import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { Pin, type Point } from '@turnout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ErrorBanner,
  FormField,
  Header,
  Screen,
} from '../../components/common';
import { PointChooser } from '../../components/map/PointChooser';
import { useClient } from '../../hooks/useClient';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useCoordinateText } from '../../hooks/usePlaceText';
import { useZodForm } from '../../hooks/useZodForm';
import type { PinParams } from '../../types/navigation';

const Labelled = Pin.pick({ label: true });

export function PickPinScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversationId } = useRoute<RouteProp<PinParams, 'PickPin'>>().params;
  const { messages } = useClient();
  const coordinateText = useCoordinateText();
  const [point, setPoint] = useState<Point | null>(null);
  const form = useZodForm(Labelled, { label: '' });
  const send = useExclusiveMutation({
    mutationFn: (pin: Pin) => messages.sendPin(conversationId, pin),
    onSuccess: () => navigation.goBack(),
  });
  const submit = form.handleSubmit(
    ({ label }) => point && send.mutate({ ...point, label }),
  );

  return (
    <Screen
      layout="full"
      header={<Header leading="cancel" title={t('map.pin.pick')} />}
      footer={
        <>
          <AppText
            centred
            role="status"
            variant="cardTitle"
            tone={point ? 'default' : 'muted'}
          >
            {point ? coordinateText(point) : t('map.pin.none')}
          </AppText>
          <FormField
            labelHidden
            control={form.control}
            name="label"
            label={t('map.pin.label')}
            placeholder={t('map.pin.label')}
          />
          <ErrorBanner error={send.error} />
          <Button
            icon="send"
            label={t('map.pin.send')}
            disabled={!point}
            busy={send.isPending || send.isSuccess}
            onPress={submit}
          />
        </>
      }
    >
      <PointChooser onChange={setPoint} />
    </Screen>
  );
}
