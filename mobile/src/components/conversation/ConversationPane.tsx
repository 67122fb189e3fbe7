import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsAdmin } from '../../hooks/useOrg';
import type { ConversationView } from '../../stores/views/conversations';
import { readableColumn, size, space, themedStyles } from '../../theme';
import { AppText, Button, Icon } from '../common';
import { usePeer } from '../comms/usePeople';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

interface ConversationPaneProps {
  conversation: ConversationView;
  /** False while something else covers it: it is then neither marked read nor given dropped files. */
  visible: boolean;
}

function Closed({ why }: { why: string }) {
  const styles = useStyles();
  return (
    <View style={styles.closed}>
      <Icon name="lock-outline" size={18} tone="muted" />
      <AppText variant="small" tone="muted" style={styles.why}>
        {why}
      </AppText>
    </View>
  );
}

function Foot({ conversation, visible }: ConversationPaneProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const peer = usePeer(conversation);

  if (peer?.status === 'removed') {
    return <Closed why={t('comms.conversation.formerPeer')} />;
  }
  if (conversation.type !== 'broadcast') {
    return <Composer conversation={conversation} visible={visible} />;
  }
  return isAdmin ? (
    <Button
      icon="campaign"
      variant="tinted"
      label={t('comms.conversation.newBroadcast')}
      onPress={() =>
        navigation.navigate('Broadcast', { conversationId: conversation.id })
      }
    />
  ) : (
    <Closed why={t('comms.conversation.readOnly')} />
  );
}

/** The messages and the composer. It fills its parent, and needs the conversation's id as its `key`. */
export function ConversationPane(props: ConversationPaneProps) {
  const styles = useStyles();
  return (
    <>
      <MessageList {...props} />
      <View style={styles.foot}>
        <View style={styles.footContent}>
          <Foot {...props} />
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  foot: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footContent: { ...readableColumn, padding: space.sm },
  closed: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  why: { flexShrink: 1 },
}));
