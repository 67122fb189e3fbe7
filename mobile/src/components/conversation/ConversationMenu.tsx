import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@turnout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useIsAdmin, useSeesMap } from '../../hooks/useOrg';
import { IconButton, Menu, type MenuItem } from '../common';
import { useGoTo } from '../comms/useGoTo';
import { useIsOnDuty, usePeer } from '../comms/usePeople';

export function ConversationMenu({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goTo = useGoTo();
  const { conversations } = useClient();
  const { id: conversationId, type, muted } = conversation;
  const onServer = useStoreOf(
    'conversations',
    state => conversationId in state.byId,
  );
  const commands = useIsAdmin() && type === 'group';
  const seesMap = useSeesMap();
  const peer = usePeer(conversation);
  const peerOnDuty = useIsOnDuty(peer?.userId);
  const [open, setOpen] = useState(false);

  const items: (MenuItem | false)[] = [
    type === 'group' && {
      icon: 'groups',
      label: t('comms.group.info'),
      onPress: () => navigation.navigate('GroupInfo', { conversationId }),
    },
    {
      icon: muted ? 'notifications' : 'notifications-off',
      label: t(muted ? 'comms.conversation.unmute' : 'comms.conversation.mute'),
      subtitle: muted ? undefined : t('comms.conversation.muteHint'),
      onPress: () => conversations.setMuted(conversation, !muted),
    },
    commands && {
      icon: 'fact-check',
      label: t('comms.new.rollCall'),
      onPress: () => navigation.navigate('RollCall', { conversationId }),
    },
    commands && {
      icon: 'warning',
      tone: 'danger',
      label: t('alerts.kind.critical'),
      subtitle: t('alerts.compose.groupHint'),
      onPress: () => navigation.navigate('Broadcast', { conversationId }),
    },
  ];

  return (
    <>
      {peer && peerOnDuty && seesMap && (
        <IconButton
          icon="place"
          label={t('comms.conversation.locate')}
          onPress={() => goTo.unit(peer.userId)}
        />
      )}
      {onServer && (
        <IconButton
          icon="more-vert"
          label={t('comms.conversation.options')}
          onPress={() => setOpen(true)}
        />
      )}
      <Menu
        visible={open}
        title={t('comms.conversation.title')}
        items={items}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
