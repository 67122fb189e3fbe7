import { useNavigation } from '@react-navigation/native';
import type { Pin } from '@turnout/contract';
import { useClient } from '../../hooks/useClient';
import { useSeesMap } from '../../hooks/useOrg';
import type { TabParams } from '../../types/navigation';

/** The ways from a message, an alert or a roster to a place or a person. */
export function useGoTo() {
  const navigation = useNavigation();
  const { conversations } = useClient();
  const seesMap = useSeesMap();
  const map = (params: TabParams['Map']) =>
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  return {
    pin: (pin: Pin) =>
      seesMap ? map({ ...pin }) : navigation.navigate('ViewPin', pin),
    unit: (userId: string) => map({ userId }),
    direct: (userId: string) =>
      navigation.navigate('Conversation', {
        conversationId: conversations.direct(userId),
      }),
  };
}
