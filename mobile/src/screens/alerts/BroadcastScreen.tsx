import {
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { limits, prose, type ConversationInfo } from '@turnout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { AudiencePicker } from '../../components/alerts/AudiencePicker';
import { draftStyles, useAudience } from '../../components/alerts/useAudience';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  FormField,
  Header,
  Screen,
  SwitchRow,
} from '../../components/common';
import { ConversationGate } from '../../components/comms/ConversationGate';
import { useClient } from '../../hooks/useClient';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackParams } from '../../types/navigation';

const BroadcastDraft = z.object({ text: prose(limits.textChars) });

const templates = ['evacuate', 'staging', 'radio', 'allClear'] as const;

function BroadcastForm({ conversation }: { conversation?: ConversationInfo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversations, messages } = useClient();
  const audience = useAudience(conversation, false);
  const { group, agencyIds } = audience;
  const [critical, setCritical] = useState(group !== undefined);
  const form = useZodForm(BroadcastDraft, { text: '' });
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const kind = critical ? 'critical' : 'broadcast';

  const submit = form.handleSubmit(({ text }) =>
    audience.confirmDraft({
      kind,
      text,
      async action() {
        const conversationId = group?.id ?? conversations.broadcast(agencyIds);
        await (critical
          ? messages.sendAlert(conversationId, text)
          : messages.sendText(conversationId, text));
        disableGuard();
        navigation.dispatch(
          StackActions.popTo('Conversation', { conversationId }),
        );
      },
    }),
  );

  const appendText = (text: string) =>
    form.setValue('text', `${form.getValues('text').trim()} ${text}`.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <Screen
      header={
        <Header
          leading="cancel"
          title={t(critical ? 'alerts.kind.critical' : 'alerts.compose.title')}
        />
      }
      footer={
        <Button
          {...draftStyles[kind]}
          label={t(
            critical ? 'alerts.compose.sendCritical' : 'alerts.compose.send',
          )}
          onPress={submit}
        />
      }
    >
      <AudiencePicker audience={audience} />
      {!group && (
        <Card flush>
          <SwitchRow
            icon="warning"
            tone="danger"
            title={t('alerts.compose.critical')}
            subtitle={t('alerts.compose.criticalHint')}
            value={critical}
            onChange={setCritical}
          />
        </Card>
      )}
      <FormField
        multiline
        control={form.control}
        name="text"
        label={t('alerts.compose.message')}
        placeholder={t('alerts.compose.placeholder')}
        maxChars={limits.textChars}
        style={styles.input}
      />
      <ChipRow wrap label={t('alerts.compose.templates')}>
        {templates.map(name => (
          <Chip
            key={name}
            icon="add"
            label={t(`alerts.templates.${name}.name`)}
            onPress={() => appendText(t(`alerts.templates.${name}.text`))}
          />
        ))}
      </ChipRow>
    </Screen>
  );
}

export function BroadcastScreen() {
  const conversationId =
    useRoute<RouteProp<StackParams, 'Broadcast'>>().params?.conversationId;
  return conversationId ? (
    <ConversationGate conversationId={conversationId}>
      {conversation => <BroadcastForm conversation={conversation} />}
    </ConversationGate>
  ) : (
    <BroadcastForm />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 180 },
});
