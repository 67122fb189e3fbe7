import { HttpException } from '@nestjs/common';
import { isDatabaseOutage } from '../database/errors';
import { Refusal } from './refusal';

const frameworkRefusals: Record<number, [reason: string, message: string]> = {
  404: ['not_found', 'There is nothing at this address.'],
  413: ['request_too_large', 'The request is too large.'],
  414: ['request_too_large', 'The address is too long.'],
  415: ['unsupported_type', 'Send the body as application/json.'],
};

function getErrorStatus(error: unknown): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return error instanceof Error && 'statusCode' in error
    ? Number(error.statusCode)
    : 500;
}

/** Maps any error to the response for an HTTP request or a socket call. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const status = getErrorStatus(error);
  if (status >= 400 && status < 500) {
    const [reason, message] = frameworkRefusals[status] ?? [
      'invalid_request',
      'The request could not be read.',
    ];
    return new Refusal(status, reason, message);
  }
  return isDatabaseOutage(error)
    ? new Refusal(
        503,
        'unavailable',
        'The server is unavailable. Try again shortly.',
      )
    : new Refusal(500, 'internal_error', 'The server failed. Try again.');
}
