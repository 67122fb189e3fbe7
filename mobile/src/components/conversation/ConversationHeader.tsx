import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoreOf } from '../../hooks/useClient';
import { nameOf } from '../../stores/views/names';
import { radius, size, space } from '../../theme';
import { getCloseConversationAction } from '../../utils/conversationRoutes';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, Header, Touchable } from '../common';
import { ConversationAvatar } from '../comms/Avatars';
import {
  useMember,
  usePeer,
  usePersonFacts,
  useTitle,
} from '../comms/usePeople';
import { ConversationMenu } from './ConversationMenu';

function useTypingLine({ id, type }: Conversation) {
  const { t } = useTranslation();
  const typists = useStoreOf('presence', state => state.typing[id]);
  const first = useMember(typists?.[0]);
  if (!typists?.length) {
    return null;
  }
  if (type === 'direct') {
    return t('comms.conversation.typing');
  }
  return typists.length === 1
    ? t('comms.conversation.typist', { name: nameOf(first) })
    : t('comms.conversation.typists', { count: typists.length });
}

function Identity({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const title = useTitle(conversation);
  const typing = useTypingLine(conversation);
  const about = {
    direct: usePersonFacts(usePeer(conversation)),
    group: t('comms.group.count', { count: conversation.memberIds.length }),
    broadcast: t('comms.conversation.fromAdmins'),
  }[conversation.type];
  const subtitle =
    typing ?? joinDetails(about, conversation.muted && t('comms.list.muted'));

  return (
    <View style={styles.identity}>
      <ConversationAvatar conversation={conversation} size={40} />
      <View style={styles.words}>
        <AppText role="heading" variant="cardTitle" numberOfLines={1}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="small"
            tone={typing ? 'primary' : 'muted'}
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface ConversationHeaderProps {
  conversation: Conversation;
}

export function ConversationHeader({ conversation }: ConversationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const identity = <Identity conversation={conversation} />;
  return (
    <Header
      onLeave={() => navigation.dispatch(getCloseConversationAction)}
      right={<ConversationMenu conversation={conversation} />}
    >
      {conversation.type === 'group' ? (
        <Touchable
          accessibilityHint={t('comms.group.info')}
          onPress={() =>
            navigation.navigate('GroupInfo', {
              conversationId: conversation.id,
            })
          }
          style={styles.link}
        >
          {identity}
        </Touchable>
      ) : (
        identity
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  identity: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  link: { borderRadius: radius.md },
});
