import { z } from 'zod';
import { Attachment } from '../records/message';
import { byId, type Route } from './route';

export const mediaRoutes = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    who: 'participant',
    summary:
      'Upload the multipart field `file`; a field `name` ahead of it replaces its file name',
    file: 'upload',
    reply: Attachment,
  },
  getMedia: {
    method: 'GET',
    path: '/media/:id',
    who: 'signed_in',
    summary: 'The bytes, for the uploader and those who see its message',
    params: byId,
    file: 'download',
  },
  getThumbnail: {
    method: 'GET',
    path: '/media/:id/thumbnail',
    who: 'signed_in',
    summary: 'A small JPEG of a photo',
    params: byId,
    file: 'download',
  },
  getStorage: {
    method: 'GET',
    path: '/org/storage',
    who: 'admin',
    summary: 'How much of its media quota the organization has used',
    reply: z.object({ usedBytes: z.int(), quotaBytes: z.int() }),
  },
} as const satisfies Record<string, Route>;
