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

const RollCallDraft = routes.startRollCall.body.pick({ text: true });

function RollCallForm({ conversation }: { conversation?: ConversationInfo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alerts } = useClient();
  const audience = useAudience(conversation, true);
  const form = useZodForm(RollCallDraft, { text: '' });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit(({ text }) =>
    audience.confirmDraft({
      kind: 'roll_call',
      text: text || t('alerts.rollCall.words'),
      action() {
        alerts.startRollCall({
          text,
          conversationId: audience.group?.id,
          agencyIds: audience.agencyIds,
        });
        disableGuard();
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
          onPress={submit}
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
      {conversation => <RollCallForm conversation={conversation} />}
    </ConversationGate>
  ) : (
    <RollCallForm />
  );
}
