import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { routes, type ConversationInfo } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { AudiencePicker } from '../../components/alerts/AudiencePicker';
import { useAudience } from '../../components/alerts/useAudience';
import {
  Banner,
  Button,
  FormField,
  Header,
  Screen,
} from '../../components/common';
import { ConversationGate } from '../../components/comms/ConversationGate';
import { useClient } from '../../hooks/useClient';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackParams } from '../../types/navigation';

const Question = routes.startRollCall.body.pick({ text: true });

function RollCallForm({ from }: { from?: ConversationInfo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alerts } = useClient();
  const audience = useAudience(from, true);
  const form = useZodForm(Question, { text: '' });
  const release = useDiscardGuard(form.formState.isDirty);

  const start = form.handleSubmit(({ text }) =>
    audience.confirmSending({
      icon: 'fact-check',
      text: text || t('alerts.rollCall.words'),
      action() {
        alerts.startRollCall({
          text,
          conversationId: audience.group?.id,
          agencyIds: audience.agencyIds,
        });
        release();
        navigation.navigate('Tabs', { screen: 'Comms' }, { pop: true });
      },
    }),
  );

  return (
    <Screen
      header={<Header leading="cancel" title={t('alerts.kind.roll_call')} />}
      footer={
        <Button
          icon="fact-check"
          label={t('alerts.rollCall.start')}
          onPress={start}
        />
      }
    >
      <Banner title={t('alerts.rollCall.about')} />
      <AudiencePicker audience={audience} />
      <FormField
        multiline
        control={form.control}
        name="text"
        label={t('alerts.rollCall.question')}
        hint={t('alerts.rollCall.questionHint')}
        placeholder={t('alerts.rollCall.words')}
      />
    </Screen>
  );
}

export function RollCallScreen() {
  const conversationId =
    useRoute<RouteProp<StackParams, 'RollCall'>>().params?.conversationId;
  return conversationId ? (
    <ConversationGate conversationId={conversationId}>
      {from => <RollCallForm from={from} />}
    </ConversationGate>
  ) : (
    <RollCallForm />
  );
}
