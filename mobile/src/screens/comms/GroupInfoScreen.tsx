import { useRoute, type RouteProp } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Member } from '@turnout/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, LinkRow, Row, Screen } from '../../components/common';
import { ConversationGate } from '../../components/comms/ConversationGate';
import { GroupSummary } from '../../components/comms/GroupSummary';
import { usePersonRow } from '../../components/comms/PeoplePicker';
import { RuledRow } from '../../components/comms/RuledRow';
import { useGoTo } from '../../components/comms/useGoTo';
import { useMembers, useMembership } from '../../hooks/useOrg';
import type { ConversationView } from '../../stores/views/conversations';
import { nameOf } from '../../stores/views/names';
import { space } from '../../theme';
import type { StackParams } from '../../types/navigation';
import { canStartConversation } from '../../utils/roles';
import { sortByName } from '../../utils/search';

function Person({ member }: { member: Member }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const own = useMembership();
  const row = usePersonRow(member);
  if (member.userId === own?.userId) {
    return <Row {...row} title={t('comms.group.you', { name: row.title })} />;
  }
  return canStartConversation(own?.role, member.role) ? (
    <LinkRow {...row} onPress={() => goTo.direct(member.userId)} />
  ) : (
    <Row {...row} />
  );
}

function GroupInfo({ group }: { group: ConversationView }) {
  const { t } = useTranslation();
  const members = useMembers();
  const people = useMemo(
    () =>
      sortByName(
        group.memberIds.flatMap(id => members[id] ?? []),
        nameOf,
      ),
    [group.memberIds, members],
  );
  return (
    <FlashList
      data={people}
      keyExtractor={({ userId }) => userId}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<GroupSummary group={group} people={people} />}
      renderItem={({ item, index }) => (
        <RuledRow
          first={index === 0}
          last={index === people.length - 1}
          heading={t('comms.group.members')}
        >
          <Person member={item} />
        </RuledRow>
      )}
    />
  );
}

export function GroupInfoScreen() {
  const { t } = useTranslation();
  const { conversationId } =
    useRoute<RouteProp<StackParams, 'GroupInfo'>>().params;
  return (
    <ConversationGate conversationId={conversationId}>
      {group => (
        <Screen
          layout="column"
          header={<Header title={t('comms.group.info')} />}
        >
          <GroupInfo group={group} />
        </Screen>
      )}
    </ConversationGate>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
});
