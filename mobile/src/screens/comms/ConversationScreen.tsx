import {
  useIsFocused,
  useNavigationState,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { Screen } from '../../components/common';
import { ConversationGate } from '../../components/comms/ConversationGate';
import { ConversationHeader } from '../../components/conversation/ConversationHeader';
import { ConversationPane } from '../../components/conversation/ConversationPane';
import type { StackParams } from '../../types/navigation';
import { isConversationRoute } from '../../utils/conversationRoutes';

export function ConversationScreen() {
  const { key, params } = useRoute<RouteProp<StackParams, 'Conversation'>>();
  const { conversationId } = params;
  const focused = useIsFocused();
  // A route under another conversation exists only as a browser history entry.
  const isReplaced = useNavigationState(({ routes }) =>
    isConversationRoute(
      routes[routes.findIndex(route => route.key === key) + 1],
    ),
  );
  if (isReplaced) {
    return null;
  }

  return (
    <ConversationGate conversationId={conversationId}>
      {conversation => (
        <Screen
          layout="full"
          hasBottomBar
          header={<ConversationHeader conversation={conversation} />}
        >
          <ConversationPane
            key={conversationId}
            conversation={conversation}
            visible={focused}
          />
        </Screen>
      )}
    </ConversationGate>
  );
}
