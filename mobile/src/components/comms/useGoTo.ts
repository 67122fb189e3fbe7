import { useNavigation } from '@react-navigation/native';
import type { Pin } from '@turnout/contract';
import { Platform } from 'react-native';
import { useClient } from '../../hooks/useClient';
import { useSelectOnDeskMap } from '../../hooks/useDesk';
import { useSeesMap } from '../../hooks/useOrg';
import type { TabParams } from '../../types/navigation';
import { getPushConversationAction } from '../../utils/conversationRoutes';

/** Navigation to a pin, a unit or a conversation. */
export function useGoTo() {
  const navigation = useNavigation();
  const { conversations } = useClient();
  const seesMap = useSeesMap();
  const selectOnDeskMap = useSelectOnDeskMap();
  const openMap = (params: TabParams['Map']) =>
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  // Only a browser's Back button steps through conversations. A phone replaces the open one.
  const openConversation = (conversationId: string) =>
    Platform.OS === 'web'
      ? navigation.dispatch(state =>
          getPushConversationAction(state, conversationId),
        )
      : navigation.navigate('Conversation', { conversationId });
  return {
    conversation: openConversation,
    pin(pin: Pin) {
      if (selectOnDeskMap) {
        selectOnDeskMap({ pin });
      } else if (seesMap) {
        openMap({ ...pin });
      } else {
        navigation.navigate('ViewPin', pin);
      }
    },
    unit: (userId: string) =>
      selectOnDeskMap ? selectOnDeskMap({ userId }) : openMap({ userId }),
    direct: (userId: string) => openConversation(conversations.direct(userId)),
  };
}
