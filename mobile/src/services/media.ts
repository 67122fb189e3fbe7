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

type AttachmentOwner = Message | OutboxItem;
type DownloadOptions = Pick<Download, 'signal' | 'onProgress'>;
export type ExportName = Extract<keyof Routes, `export${string}`>;

function getAttachmentKey(owner: AttachmentOwner, size: MediaSize) {
  const senderId = 'senderId' in owner ? owner.senderId : owner.userId;
  const key = getFileKey(senderId, owner.clientId);
  return size === 'full' ? key : `${key}-small`;
}

/** Downloads attachments and exports, and manages their local copies. */
export class Media {
  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
  ) {}

  /** Returns the local URI of an attachment, or null if it is not on the device. */
  find(owner: AttachmentOwner, size: MediaSize) {
    return this.context.device.files.uriOf(getAttachmentKey(owner, size));
  }

  /** Like `find`, but downloads a missing attachment. */
  async fetch(
    message: Message,
    size: MediaSize,
    options: DownloadOptions = {},
  ) {
    const cachedUri = await this.find(message, size);
    if (cachedUri) {
      return cachedUri;
    }
    const id = message.attachment?.url.split('/').at(-1) ?? '';
    const route = size === 'full' ? routes.getMedia : routes.getThumbnail;
    await this.download(
      getAttachmentKey(message, size),
      route,
      { params: { id } },
      options,
    );
    return this.find(message, size);
  }

  /** Opens an attachment that is already on the device. */
  open(owner: AttachmentOwner, file: FileInfo) {
    return this.context.device.files.open(
      getAttachmentKey(owner, 'full'),
      file,
    );
  }

  async saveExport<Name extends ExportName>(
    name: Name,
    request: RequestOf<Routes[Name]>,
    file: Omit<FileInfo, 'sizeBytes'>,
    options: DownloadOptions = {},
  ) {
    const key = `export-${uuid()}`;
    await this.download(key, routes[name], request, options);
    await this.context.device.files.open(key, file);
  }

  /** Deletes the files that no cached message and no user's outbox refers to. */
  async deleteUnusedFiles() {
    const { device, stores } = this.context;
    const keys = await device.files.keys();
    const outboxItems = await this.outbox.readStoredItems();
    const cachedMessages = Object.values(stores.threads.getState().byId)
      .flatMap(thread => thread.messages)
      .filter(message => message.attachment);
    const usedKeys = new Set(
      [...outboxItems, ...cachedMessages].flatMap(owner => [
        getAttachmentKey(owner, 'full'),
        getAttachmentKey(owner, 'thumbnail'),
      ]),
    );
    await device.files.remove(keys.filter(key => !usedKeys.has(key)));
  }

  private async download(
    key: string,
    route: Route,
    request: object,
    options: DownloadOptions,
    refusedToken?: string,
  ): Promise<void> {
    const { api, credentials, device } = this.context;
    const token = await credentials.accessToken(refusedToken);
    const { url, headers } = api.buildDownloadRequest(route, request);
    const status = await device.files
      .download(key, {
        ...options,
        url,
        headers: { ...headers, Authorization: `Bearer ${token}` },
      })
      .catch(() => {
        throw localError(options.signal?.aborted ? 'cancelled' : 'unreachable');
      });
    if (status === 401 && !refusedToken) {
      return this.download(key, route, request, options, token);
    }
    if (status !== 200) {
      const isRefused = status === 403 || status === 404;
      throw localError(isRefused ? 'download_refused' : 'unavailable', status);
    }
  }
}
