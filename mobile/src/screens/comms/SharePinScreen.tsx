import {
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { limits, Pin } from '@turnout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  Header,
  Screen,
  useConfirm,
} from '../../components/common';
import { ConversationList } from '../../components/comms/ConversationList';
import { PeoplePicker } from '../../components/comms/PeoplePicker';
import { PinCard } from '../../components/comms/PinCard';
import { useClient } from '../../hooks/useClient';
import { useConversationList } from '../../hooks/useConversations';
import { useDirectory, useMembership, useOwnId } from '../../hooks/useOrg';
import { nameOf, titleOf } from '../../stores/views/names';
import { space } from '../../theme';
import type { StackParams } from '../../types/navigation';

const lists = ['conversations', 'people'] as const;

function Recipients({ pin }: { pin: Pin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { conversations, messages } = useClient();
  const directory = useDirectory(held => held);
  const ownId = useOwnId();
  const isGuest = useMembership()?.role === 'guest';
  const hasAny = useConversationList().some(({ type }) => type !== 'broadcast');
  const [list, setList] = useState<(typeof lists)[number]>(
    hasAny || isGuest ? 'conversations' : 'people',
  );

  const share = (conversationId: string, title: string) =>
    confirm({
      icon: 'share-location',
      title: t('comms.pin.shareTo', { title }),
      detail: <PinCard pin={pin} />,
      confirmLabel: t('comms.composer.send'),
      async action() {
        await messages.sendPin(conversationId, pin);
        navigation.dispatch(
          StackActions.popTo('Conversation', { conversationId }),
        );
      },
    });

  return (
    <>
      <View style={styles.top}>
        <PinCard pin={pin} />
        {!isGuest && (
          <ChipRow wrap label={t('comms.pin.sendTo')}>
            {lists.map(each => (
              <Chip
                key={each}
                single
                label={t(`comms.pin.${each}`)}
                selected={each === list}
                onPress={() => setList(each)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      {list === 'people' ? (
        <PeoplePicker
          onPress={member =>
            share(conversations.direct(member.userId), nameOf(member))
          }
        />
      ) : (
        <ConversationList
          writableOnly
          onOpen={each => share(each.id, titleOf(each, directory, ownId))}
        />
      )}
    </>
  );
}

export function SharePinScreen() {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackParams, 'SharePin'>>();
  // The parameters may come from a typed address.
  const label = [...(params?.label ?? '')]
    .slice(0, limits.pinLabelChars)
    .join('');
  const { data: pin } = Pin.safeParse({ ...params, label });
  return (
    <Screen
      layout="column"
      header={<Header leading="cancel" title={t('comms.pin.share')} />}
    >
      {pin ? (
        <Recipients pin={pin} />
      ) : (
        <EmptyState
          icon="wrong-location"
          tone="neutral"
          title={t('comms.pin.invalid')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
