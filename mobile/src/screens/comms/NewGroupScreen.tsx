import { StackActions, useNavigation } from '@react-navigation/native';
import { limits, routes } from '@turnout/contract';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import {
  Button,
  ErrorBanner,
  FormField,
  Header,
  Screen,
} from '../../components/common';
import { PeoplePicker } from '../../components/comms/PeoplePicker';
import { useClient } from '../../hooks/useClient';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { space } from '../../theme';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversations } = useClient();
  const [clientId] = useState(() => uuid());
  const [chosen, setChosen] = useState<string[]>([]);
  const form = useZodForm(routes.renameGroup.body, { title: '' });
  const release = useDiscardGuard(form.formState.isDirty || chosen.length > 0);
  const create = useSubmit(form, async ({ title }) => {
    const { id } = await conversations.createGroup(title, chosen, clientId);
    release();
    navigation.dispatch(
      StackActions.replace('Conversation', { conversationId: id }),
    );
  });

  return (
    <Screen
      layout="column"
      header={<Header leading="cancel" title={t('comms.group.new')} />}
      footer={
        <>
          <ErrorBanner error={create.error} />
          <Button
            label={t('comms.group.create')}
            busy={create.busy}
            onPress={create.submit}
          />
        </>
      }
    >
      <View style={styles.name}>
        <FormField
          control={form.control}
          name="title"
          label={t('comms.group.name')}
          placeholder={t('comms.group.namePlaceholder')}
          maxChars={limits.titleChars}
        />
      </View>
      <PeoplePicker
        chosen={chosen}
        onPress={({ userId }) => setChosen(xor(chosen, [userId]))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: space.lg, paddingTop: space.md },
});
