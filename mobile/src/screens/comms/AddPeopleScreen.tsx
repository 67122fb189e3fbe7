import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Header, Screen } from '../../components/common';
import { ConversationGate } from '../../components/comms/ConversationGate';
import { PeoplePicker } from '../../components/comms/PeoplePicker';
import { useClient } from '../../hooks/useClient';
import type { StackParams } from '../../types/navigation';

export function AddPeopleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useClient();
  const { conversationId } =
    useRoute<RouteProp<StackParams, 'AddPeople'>>().params;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = selectedIds.length;
  const add = useMutation({
    mutationFn: () =>
      api.addToGroup({
        params: { id: conversationId },
        body: { memberIds: selectedIds },
      }),
  });

  return (
    <ConversationGate conversationId={conversationId}>
      {group => (
        <Screen
          layout="column"
          header={<Header leading="cancel" title={t('comms.group.add')} />}
          footer={
            <>
              <ErrorBanner error={add.error} />
              <Button
                label={
                  count
                    ? t('comms.group.addCount', { count })
                    : t('comms.group.add')
                }
                disabled={count === 0}
                busy={add.isPending}
                onPress={() =>
                  add.mutate(undefined, {
                    onSuccess: () => navigation.goBack(),
                  })
                }
              />
            </>
          }
        >
          <PeoplePicker
            selectedIds={selectedIds}
            excludedIds={group.memberIds}
            onPress={({ userId }) => setSelectedIds(xor(selectedIds, [userId]))}
          />
        </Screen>
      )}
    </ConversationGate>
  );
}
