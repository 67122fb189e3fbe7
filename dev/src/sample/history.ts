import type { Agency, NewMessage } from '@turnout/contract';
import type { Api } from '@turnout/mobile/src/api';
import { v5 as namedUuid } from 'uuid';
import { attachments } from './attachments';
import type { Cast } from './cast';
import { conversations, type Said } from './script';

async function contentOf(
  said: Said,
  api: Api,
): Promise<Omit<NewMessage, 'clientId' | 'conversationId'>> {
  if (typeof said === 'string') {
    return { kind: 'text', text: said };
  }
  if ('lat' in said) {
    return { kind: 'pin', pin: said };
  }
  const file = await attachments[said.attach]();
  const form = new FormData();
  form.append('file', file);
  return {
    kind: file.type.startsWith('image/') ? 'photo' : 'file',
    text: said.text,
    attachment: await api.uploadMedia({ form }),
  };
}

/** Plays the script. Each request has the same clientId every time, so a repeat adds nothing. */
export async function writeHistory(
  cast: Cast,
  agencies: Agency[],
): Promise<void> {
  for (const { start, lines } of conversations) {
    const starter = cast.named(lines[0]![0]);
    const { id: conversationId } = await starter.client.api.openConversation({
      body:
        start.type === 'broadcast'
          ? {
              type: start.type,
              agencyIds: start.agencies.map(
                name => agencies.find(agency => agency.name === name)!.id,
              ),
            }
          : {
              type: start.type,
              title: start.title,
              memberIds: start.others.map(other => cast.named(other).userId),
              clientId: start.title && namedUuid(start.title, starter.userId),
            },
    });
    for (const [index, [callsign, said]] of lines.entries()) {
      const { api } = cast.named(callsign).client;
      const clientId = namedUuid(String(index), conversationId);
      const { seq } = await api.sendMessage({
        body: { clientId, conversationId, ...(await contentOf(said, api)) },
      });
      await api.markRead({ body: { conversationId, seq, receipt: true } });
    }
  }
}
