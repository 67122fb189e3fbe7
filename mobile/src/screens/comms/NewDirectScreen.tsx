import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components/common';
import { PeoplePicker } from '../../components/comms/PeoplePicker';
import { useClient } from '../../hooks/useClient';

export function NewDirectScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversations } = useClient();
  return (
    <Screen
      layout="column"
      header={<Header leading="cancel" title={t('comms.people.newDirect')} />}
    >
      <PeoplePicker
        onPress={({ userId }) =>
          navigation.dispatch(
            StackActions.replace('Conversation', {
              conversationId: conversations.direct(userId),
            }),
          )
        }
      />
    </Screen>
  );
}
