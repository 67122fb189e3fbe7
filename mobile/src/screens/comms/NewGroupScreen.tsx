import { StackActions, useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { Button, Header, Screen } from '../../components/common';
import { GroupNameSheet } from '../../components/comms/GroupNameSheet';
import { PeoplePicker } from '../../components/comms/PeoplePicker';
import { useClient } from '../../hooks/useClient';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversations } = useClient();
  const [clientId] = useState(() => uuid());
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isNaming, setIsNaming] = useState(false);
  const releaseGuard = useDiscardGuard(selectedIds.length > 0);

  async function createGroup(name: string) {
    const { id } = await conversations.createGroup(name, selectedIds, clientId);
    setIsNaming(false);
    releaseGuard();
    navigation.dispatch(
      StackActions.replace('Conversation', { conversationId: id }),
    );
  }

  return (
    <Screen
      layout="column"
      header={<Header leading="cancel" title={t('comms.group.new')} />}
      footer={
        <Button
          label={t('comms.group.next')}
          onPress={() => setIsNaming(true)}
        />
      }
    >
      <PeoplePicker
        selectedIds={selectedIds}
        onPress={({ userId }) => setSelectedIds(xor(selectedIds, [userId]))}
      />
      <GroupNameSheet
        visible={isNaming}
        title={t('comms.group.nameTitle')}
        submitLabel={t('comms.group.create')}
        onSubmit={createGroup}
        onClose={() => setIsNaming(false)}
      />
    </Screen>
  );
}
