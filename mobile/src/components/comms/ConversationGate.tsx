import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useConversation } from '../../hooks/useConversations';
import { useActiveOrgId } from '../../hooks/useOrg';
import type { ConversationView } from '../../stores/views/conversations';
import { EmptyState, Header, LoadingState, Screen } from '../common';

/** Why a conversation cannot be shown: it is on its way, in another organization, or not this person's. */
function MissingConversation({ orgId }: { orgId?: string }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const phase = useStoreOf('connection', state => state.phase);
  const home = useStoreOf('session', state =>
    state.memberships.find(each => each.orgId === orgId),
  );

  if (home) {
    return (
      <EmptyState
        icon="swap-horiz"
        title={t('comms.conversation.elsewhere', { org: home.orgName })}
        action={{
          label: t('comms.conversation.switchOrg'),
          onPress: () => client.account.switchOrg(home.orgId),
        }}
      />
    );
  }
  if (phase === 'connecting' || phase === 'syncing') {
    return <LoadingState />;
  }
  if (phase !== 'live') {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('comms.conversation.notHeld')}
        body={t('comms.conversation.notHeldBody')}
      />
    );
  }
  return (
    <EmptyState
      icon="speaker-notes-off"
      tone="neutral"
      title={t('comms.conversation.gone')}
      body={t('comms.conversation.goneBody')}
      action={{
        label: t('comms.conversation.backToList'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Comms' }, { pop: true }),
      }}
    />
  );
}

interface ConversationGateProps {
  conversationId: string;
  children(conversation: ConversationView): ReactNode;
}

/** Draws a screen about a conversation once the device has it, and until then a screen that says why not. */
export function ConversationGate({
  conversationId,
  children,
}: ConversationGateProps) {
  const { t } = useTranslation();
  const conversation = useConversation(conversationId);
  const activeOrgId = useActiveOrgId();
  return conversation?.orgId === activeOrgId ? (
    children(conversation)
  ) : (
    <Screen header={<Header title={t('comms.conversation.title')} />}>
      <MissingConversation orgId={conversation?.orgId} />
    </Screen>
  );
}
