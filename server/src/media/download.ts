import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';

export interface Download {
  name: string;
  mime: string;
  sizeBytes?: number;
  body: Readable | Buffer;
}

// A client may open the bytes from a blob, which keeps the type and loses every other header.
const inertTypes =
  /^(image\/(jpeg|png|gif|webp|heic|heif|avif)|(audio|video)\/[a-z\d]+|text\/(plain|csv)|application\/(pdf|zip))(;|$)/;

/** Sends a file with headers that prevent a browser from rendering it as a page. */
export function sendDownload(reply: FastifyReply, file: Download) {
  // `contentDisposition` keeps only the part after the last slash.
  const name = file.name.replace(/[/\\]/g, '_');
  return reply
    .headers({
      'content-type': inertTypes.test(file.mime)
        ? file.mime
        : 'application/octet-stream',
      'content-disposition': contentDisposition(name, {
        fallback: name.replace(/[^ -~]/gu, '_'),
      }),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
      ...(file.sizeBytes !== undefined && { 'content-length': file.sizeBytes }),
    })
    .send(file.body);
}
