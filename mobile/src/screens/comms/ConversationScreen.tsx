import {
  useIsFocused,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { Screen } from '../../components/common';
import { ConversationGate } from '../../components/comms/ConversationGate';
import { ConversationHeader } from '../../components/conversation/ConversationHeader';
import { ConversationPane } from '../../components/conversation/ConversationPane';
import type { StackParams } from '../../types/navigation';

export function ConversationScreen() {
  const { conversationId } =
    useRoute<RouteProp<StackParams, 'Conversation'>>().params;
  const focused = useIsFocused();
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
