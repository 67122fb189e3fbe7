import { z } from 'zod';
import { because, id, instant, line, prose, seq } from '../fields';
import { limits } from '../limits';
import { Point } from './duty';

export const Attachment = z.object({
  /** `/media/<id>`, on the server's address. */
  url: prose(500),
  name: prose(limits.fileNameChars),
  mime: prose(255),
  sizeBytes: z.int().min(0).max(limits.fileBytes),
});
export type Attachment = z.infer<typeof Attachment>;

export const Pin = Point.extend({
  label: line(limits.pinLabelChars, 0).default(''),
});
export type Pin = z.infer<typeof Pin>;

export const MessageKind = z.enum(['text', 'photo', 'file', 'pin', 'alert']);
export type MessageKind = z.infer<typeof MessageKind>;

export const Message = z.object({
  id,
  clientId: id,
  conversationId: id,
  senderId: id,
  kind: MessageKind,
  text: z.string().nullable(),
  attachment: Attachment.nullable(),
  pin: Pin.nullable(),
  critical: z.boolean(),
  priority: z.enum(['essential', 'normal']),
  /** The server holds only sent messages; the other states belong to a device's outbox. */
  state: z.literal('sent'),
  /** When it was written. Never later than `sentAt`. */
  createdAt: instant,
  /** When the server accepted it. */
  sentAt: instant,
  /** The number of its event: the order of arrival, by which reading is tracked. */
  seq,
  /** Where it shows: its own `seq`, or the place of the message that overtook it. */
  place: seq,
});
export type Message = z.infer<typeof Message>;

const contentOf = {
  text: 'text',
  alert: 'text',
  photo: 'attachment',
  file: 'attachment',
  pin: 'pin',
} as const;

export const NewMessage = z
  .object({
    clientId: id,
    conversationId: id,
    kind: MessageKind,
    text: prose(limits.textChars, 0).nullish(),
    attachment: Attachment.nullish(),
    pin: Pin.nullish(),
    critical: z.boolean().optional(),
    /** The mayday that this broadcast relays. Its sender is not a recipient. */
    relayOf: id.optional(),
    createdAt: instant.optional(),
  })
  .refine(
    message => Boolean(message[contentOf[message.kind]]),
    because(
      'empty_message',
      'A text or alert needs text, a photo or file an attachment, and a pin a pin.',
    ),
  )
  .refine(
    message =>
      (['attachment', 'pin'] as const).every(
        part => !message[part] || contentOf[message.kind] === part,
      ),
    because(
      'wrong_kind',
      'Only a photo or file has an attachment, and only a pin has a pin.',
    ),
  );
export type NewMessage = z.infer<typeof NewMessage>;
