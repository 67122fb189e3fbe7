import {
  countChars,
  limits,
  NewMessage,
  type Message,
  type NewConversation,
  type Pin,
} from '@turnout/contract';
import { v4 as uuid } from 'uuid';
import { localError } from '../api/errors';
import type { PickedFile } from '../device/files';
import type { PayloadOf } from '../stores/outboxStore';
import { withMessages } from '../stores/threadsStore';
import type { Connection } from './connection/connection';
import { getOwnUserId, type Context, type Runner } from './context';
import { getFrameEvents } from './frameEvents';
import type { Dispatcher } from './outbox/dispatcher';
import { getFileKey } from './outbox/fileKey';
import type { Outbox } from './outbox/outbox';

type Content = Omit<PayloadOf<'sendMessage'>, 'clientId' | 'conversationId'>;

/** Throws `file_too_large` if `sizeBytes` exceeds `limits.fileBytes`. */
export function checkFileSize({ sizeBytes }: PickedFile) {
  if (sizeBytes > limits.fileBytes) {
    throw localError('file_too_large');
  }
}

/**
 * Queues outgoing messages. Each call resolves once the message is persisted, or rejects
 * with nothing queued.
 */
export class Messages implements Runner {
  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
    private readonly connection: Connection,
    dispatcher: Dispatcher,
  ) {
    dispatcher.setResultHandlers('sendMessage', {
      onSent: message => this.addToThread(message),
    });
  }

  run() {
    // The event may come before the reply, or in place of one that was lost.
    return [
      this.connection.onFrame(frame => {
        for (const { message } of getFrameEvents(frame, 'message')) {
          if (message.senderId === getOwnUserId(this.context)) {
            this.outbox.remove(message.clientId);
          }
        }
      }),
    ];
  }

  sendText(conversationId: string, text: string) {
    return this.enqueueMessage(conversationId, { kind: 'text', text });
  }

  sendAlert(conversationId: string, text: string) {
    return this.enqueueMessage(conversationId, {
      kind: 'alert',
      text,
      critical: true,
    });
  }

  sendPin(conversationId: string, pin: Pin) {
    return this.enqueueMessage(conversationId, { kind: 'pin', pin });
  }

  /** A critical alert that relays the mayday `relayOf` to everyone but its sender. */
  relayMayday(
    conversationId: string,
    relayOf: string,
    text: string,
    pin: Pin | null,
  ) {
    const kind = pin ? 'pin' : 'alert';
    return this.enqueueMessage(conversationId, {
      kind,
      text,
      pin,
      relayOf,
      critical: true,
    });
  }

  /** The caller must resize a photo first. */
  sendFile(
    conversationId: string,
    kind: 'photo' | 'file',
    file: PickedFile,
    caption = '',
  ) {
    const text = caption.trim() || undefined;
    return this.enqueueMessage(conversationId, { kind, text }, file);
  }

  private async enqueueMessage(
    conversationId: string,
    content: Content,
    picked?: PickedFile,
  ) {
    const { byId, unopened } = this.context.stores.conversations.getState();
    const conversation = byId[conversationId] ?? unopened[conversationId];
    if (!conversation) {
      throw localError('conversation_gone');
    }
    const text = content.text?.trim();
    if (countChars(text ?? '') > limits.textChars) {
      throw localError('text_too_long');
    }
    const clientId = uuid();
    const payload = { ...content, text, clientId, conversationId };
    if (!picked && !NewMessage.safeParse(payload).success) {
      throw localError('unsendable');
    }

    const ownUserId = getOwnUserId(this.context);
    const { orgId, type, agencyIds } = conversation;
    const memberIds = conversation.memberIds.filter(id => id !== ownUserId);
    const opens: NewConversation | undefined =
      type === 'group' ? undefined : { type, memberIds, agencyIds };
    const file =
      picked &&
      (await this.copyAttachment(picked, getFileKey(ownUserId, clientId)));
    return this.outbox.add('sendMessage', orgId, payload, {
      clientId,
      opens,
      file,
    });
  }

  private async copyAttachment(picked: PickedFile, key: string) {
    checkFileSize(picked);
    await this.context.device.files.keep(key, picked).catch(() => {
      throw localError('device_full');
    });
    const { name, mime, sizeBytes } = picked;
    return { name, mime, sizeBytes };
  }

  private addToThread(message: Message) {
    const { conversationId: id } = message;
    this.context.stores.threads.setState(({ byId }) => ({
      byId: { ...byId, [id]: withMessages(byId[id], [message]) },
    }));
  }
}
