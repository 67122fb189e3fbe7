import { useNavigation } from '@react-navigation/native';
import type { Member } from '@turnout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../hooks/useClient';
import { useMembership } from '../../hooks/useOrg';
import type { ConversationView } from '../../stores/views/conversations';
import { space } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import {
  AppText,
  Button,
  ButtonRow,
  LinkRow,
  Section,
  SwitchRow,
  useConfirm,
} from '../common';
import { ConversationAvatar } from './Avatars';
import { GroupNameSheet } from './GroupNameSheet';
import { useTitle } from './usePeople';

interface GroupSummaryProps {
  group: ConversationView;
  people: Member[];
}

/** What heads a group's list of members: its name, and all that can be done to it. */
export function GroupSummary({ group, people }: GroupSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { api, conversations } = useClient();
  const role = useMembership()?.role;
  const title = useTitle(group);
  const [renaming, setRenaming] = useState(false);
  const { id: conversationId, unsent } = group;
  const guestCount = people.filter(person => person.role === 'guest').length;

  async function renameGroup(name: string) {
    await api.renameGroup({
      params: { id: conversationId },
      body: { title: name },
    });
    setRenaming(false);
  }

  const confirmLeave = () =>
    confirm({
      icon: 'logout',
      tone: 'danger',
      title: t('comms.group.leaveTitle', { title }),
      body: unsent.length
        ? t('comms.group.leaveUnsent', { count: unsent.length })
        : t('comms.group.leaveBody'),
      confirmLabel: t('comms.group.leaveConfirm'),
      async action() {
        await conversations.leaveGroup(conversationId);
        navigation.navigate('Tabs', { screen: 'Comms' }, { pop: true });
      },
    });

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <ConversationAvatar conversation={group} size={100} />
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          centred
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText tone="muted">
          {joinDetails(
            t('comms.group.count', { count: people.length }),
            guestCount > 0 && t('comms.group.guests', { count: guestCount }),
          )}
        </AppText>
      </View>
      {role !== 'guest' && (
        <ButtonRow>
          <Button
            compact
            variant="tinted"
            icon="person-add"
            label={t('comms.group.add')}
            onPress={() => navigation.navigate('AddPeople', { conversationId })}
          />
          {role === 'admin' && (
            <Button
              compact
              variant="tinted"
              icon="qr-code"
              label={t('comms.group.invite')}
              onPress={() => navigation.navigate('Invites', { conversationId })}
            />
          )}
        </ButtonRow>
      )}
      <Section>
        <SwitchRow
          icon="notifications-off"
          title={t('comms.conversation.mute')}
          subtitle={t('comms.conversation.muteHint')}
          value={group.muted}
          onChange={muted => conversations.setMuted(group, muted)}
        />
        {role !== 'guest' && (
          <LinkRow
            icon="edit"
            title={t('comms.group.rename')}
            onPress={() => setRenaming(true)}
          />
        )}
        <LinkRow
          icon="logout"
          tone="danger"
          chevron={false}
          title={t('comms.group.leave')}
          onPress={confirmLeave}
        />
      </Section>
      {renaming && (
        <GroupNameSheet
          visible
          title={t('comms.group.rename')}
          initialName={title}
          submitLabel={t('common.save')}
          onSubmit={renameGroup}
          onClose={() => setRenaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg },
  identity: { alignItems: 'center', paddingTop: space.sm },
  title: { marginTop: space.md },
});
