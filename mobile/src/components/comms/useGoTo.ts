import { useNavigation } from '@react-navigation/native';
import type { Pin } from '@turnout/contract';
import { useClient } from '../../hooks/useClient';
import { useSelectOnDeskMap } from '../../hooks/useDesk';
import { useSeesMap } from '../../hooks/useOrg';
import type { TabParams } from '../../types/navigation';

/** Navigation from a message, an alert or a roster to a pin, a unit or a direct conversation. */
export function useGoTo() {
  const navigation = useNavigation();
  const { conversations } = useClient();
  const seesMap = useSeesMap();
  const selectOnDeskMap = useSelectOnDeskMap();
  const openMap = (params: TabParams['Map']) =>
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  return {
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
    direct: (userId: string) =>
      navigation.navigate('Conversation', {
        conversationId: conversations.direct(userId),
      }),
  };
}
