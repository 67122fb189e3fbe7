import { countChars, limits, type Conversation } from '@turnout/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { space } from '../../theme';
import { AppText, FieldNote, IconButton, showError } from '../common';
import { AttachButton } from './AttachButton';
import { MessageField } from './MessageField';

const countFrom = limits.textChars * 0.9;

interface ComposerProps {
  conversation: Conversation;
  visible: boolean;
}

export function Composer({ conversation, visible }: ComposerProps) {
  const { t } = useTranslation();
  const { conversations, messages, presence, stores } = useClient();
  const { id } = conversation;
  const field = useRef<TextInput>(null);
  const draft = useStoreOf('drafts', state => state.byId[id] ?? '');
  const length = countChars(draft.trim());
  const tooLong = length > limits.textChars;
  const sendable = length > 0 && !tooLong;

  // It reads the store, because a second tap can come before the field is drawn empty.
  function send() {
    const typed = () => stores.drafts.getState().byId[id] ?? '';
    const text = typed();
    if (sendable && text.trim()) {
      conversations.setDraft(id, '');
      field.current?.focus();
      messages.sendText(id, text).catch(error => {
        conversations.setDraft(id, text + typed());
        showError(error);
      });
    }
  }

  return (
    <>
      {length >= countFrom && (
        <View style={styles.limit}>
          <View style={styles.fill}>
            {tooLong && <FieldNote error={t('errors.text_too_long')} />}
          </View>
          <AppText variant="caption" tone={tooLong ? 'danger' : 'muted'}>
            {t('common.field.length', { length, max: limits.textChars })}
          </AppText>
        </View>
      )}
      <View style={styles.line}>
        <AttachButton conversationId={id} takesDrops={visible} />
        <MessageField
          ref={field}
          value={draft}
          onSend={send}
          onChangeText={text => {
            conversations.setDraft(id, text);
            if (text) {
              presence.typing(conversation);
            }
          }}
        />
        <IconButton
          icon="send"
          variant={sendable ? 'filled' : 'tinted'}
          tone={sendable ? 'primary' : 'neutral'}
          label={t('comms.composer.send')}
          disabled={!sendable}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  limit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
  },
  fill: { flex: 1 },
});
