import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useCopyText } from '../../hooks/useCopyText';
import { findOrphanedMessages } from '../../stores/views/conversations';
import { previewOf } from '../../stores/views/names';
import { AppText, Button, Card, ConfirmDialog } from '../common';

/** Shows the unsent messages that no conversation can show, until the user deletes them. */
export function OrphanedMessagesDialog() {
  const { t } = useTranslation();
  const { outbox } = useClient();
  const copyText = useCopyText();
  const isLive = useStoreOf('connection', state => state.phase === 'live');
  const conversations = useStoreOf('conversations', state => state);
  const items = useStoreOf('outbox', state => state.items);
  // Before the sync ends, a conversation may be in a snapshot page that has not arrived.
  const messages = isLive ? findOrphanedMessages(conversations, items) : [];
  if (messages.length === 0) {
    return null;
  }

  const text = messages
    .map(({ payload, file }) => previewOf({ ...payload, attachment: file }))
    .join('\n\n');
  const deleteMessages = () =>
    Promise.all(messages.map(({ clientId }) => outbox.remove(clientId)));

  return (
    <ConfirmDialog
      icon="speaker-notes-off"
      tone="danger"
      title={t('comms.notSent.title', { count: messages.length })}
      body={t('comms.notSent.orphaned', { count: messages.length })}
      detail={
        <Card>
          <AppText selectable>{text}</AppText>
          <Button
            compact
            variant="tinted"
            icon="content-copy"
            label={t('comms.message.copyText')}
            onPress={() => copyText(text)}
          />
        </Card>
      }
      confirmLabel={t('common.delete')}
      cancelLabel={null}
      action={deleteMessages}
      onAnswer={noop}
    />
  );
}
