import type {
  FastifyMultipartBaseOptions,
  MultipartFile,
} from '@fastify/multipart';
import { Attachment, limits } from '@turnout/contract';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal';

export interface Upload {
  name: string;
  mime: string;
  /** Fails with a Refusal if the file is too large or is cut off. */
  bytes: AsyncIterable<Buffer>;
}

export const formOptions: FastifyMultipartBaseOptions = {
  limits: { fileSize: limits.fileBytes, fieldSize: 4096, parts: 10 },
};

const mimePattern = /^[\w.+-]{1,100}\/[\w.+-]{1,150}$/;

const invalid = (message: string) =>
  new Refusal(400, 'invalid_request', message);

const noFile = () =>
  invalid('Send multipart/form-data with the file in the field "file".');

async function* streamFile(
  file: MultipartFile['file'],
): AsyncGenerator<Buffer> {
  // Past the limit the parser drops the rest without an error.
  const refuseSize = () =>
    file.destroy(
      new Refusal(
        413,
        'file_too_large',
        `A file can be at most ${limits.fileBytes / 2 ** 20} MB.`,
      ),
    );
  try {
    yield* file.once('limit', refuseSize);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(408, 'upload_cut', 'The upload was cut off. Try again.');
  }
}

export async function readUploadForm(request: FastifyRequest): Promise<Upload> {
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file') {
    throw noFile();
  }
  const [nameField] = [part.fields.name].flat();
  const { data: name } = Attachment.shape.name.safeParse(
    nameField?.type === 'field' ? nameField.value : part.filename,
  );
  if (!name) {
    throw invalid(
      `name: A file needs a name of at most ${limits.fileNameChars} characters.`,
    );
  }
  const mime = mimePattern.test(part.mimetype)
    ? part.mimetype
    : 'application/octet-stream';
  return { name, mime, bytes: streamFile(part.file) };
}
