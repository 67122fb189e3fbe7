import {
  routes,
  type Message,
  type RequestOf,
  type Route,
  type Routes,
} from '@turnout/contract';
import { v4 as uuid } from 'uuid';
import { localError } from '../api/errors';
import type { Download, FileInfo } from '../device/files';
import type { OutboxItem } from '../stores/outboxStore';
import type { Context } from './context';
import { getFileKey } from './outbox/fileKey';
import type { Outbox } from './outbox/outbox';

export type MediaSize = 'full' | 'thumbnail';

type Carrier = Message | OutboxItem;
type Watching = Pick<Download, 'signal' | 'onProgress'>;
export type ExportName = Extract<keyof Routes, `export${string}`>;

function keyOf(carrier: Carrier, size: MediaSize) {
  const senderId = 'senderId' in carrier ? carrier.senderId : carrier.userId;
  const key = getFileKey(senderId, carrier.clientId);
  return size === 'full' ? key : `${key}-small`;
}

/** Attachments and exports on their way to the device, and while they stay on it. */
export class Media {
  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
  ) {}

  /** Where the attachment of a sent or unsent message is, if the device has it. */
  find(carrier: Carrier, size: MediaSize) {
    return this.context.device.files.uriOf(keyOf(carrier, size));
  }

  /** As `find`, but downloads it if need be. */
  async fetch(message: Message, size: MediaSize, watching: Watching = {}) {
    const held = await this.find(message, size);
    if (held) {
      return held;
    }
    const id = message.attachment?.url.split('/').at(-1) ?? '';
    const route = size === 'full' ? routes.getMedia : routes.getThumbnail;
    await this.download(
      keyOf(message, size),
      route,
      { params: { id } },
      watching,
    );
    return this.find(message, size);
  }

  /** Opens what `find` or `fetch` has found. */
  open(carrier: Carrier, file: FileInfo) {
    return this.context.device.files.open(keyOf(carrier, 'full'), file);
  }

  async saveExport<Name extends ExportName>(
    name: Name,
    request: RequestOf<Routes[Name]>,
    file: Omit<FileInfo, 'sizeBytes'>,
    watching: Watching = {},
  ) {
    const key = `export-${uuid()}`;
    await this.download(key, routes[name], request, watching);
    await this.context.device.files.open(key, file);
  }

  /** Deletes the files that neither a held message nor anyone's outbox needs. */
  async deleteUnusedFiles() {
    const { device, stores } = this.context;
    const keys = await device.files.keys();
    const unsent = await this.outbox.readStoredItems();
    const held = Object.values(stores.threads.getState().byId)
      .flatMap(thread => thread.messages)
      .filter(message => message.attachment);
    const needed = new Set(
      [...unsent, ...held].flatMap(carrier => [
        keyOf(carrier, 'full'),
        keyOf(carrier, 'thumbnail'),
      ]),
    );
    await device.files.remove(keys.filter(key => !needed.has(key)));
  }

  private async download(
    key: string,
    route: Route,
    request: object,
    watching: Watching,
    refusedToken?: string,
  ): Promise<void> {
    const { api, credentials, device } = this.context;
    const token = await credentials.accessToken(refusedToken);
    const { url, headers } = api.locate(route, request);
    const status = await device.files
      .download(key, {
        ...watching,
        url,
        headers: { ...headers, Authorization: `Bearer ${token}` },
      })
      .catch(() => {
        throw localError(
          watching.signal?.aborted ? 'cancelled' : 'unreachable',
        );
      });
    if (status === 401 && !refusedToken) {
      return this.download(key, route, request, watching, token);
    }
    if (status !== 200) {
      const gone = status === 403 || status === 404;
      throw localError(gone ? 'download_refused' : 'unavailable', status);
    }
  }
}
