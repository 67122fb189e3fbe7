import { ErrorReply } from '@turnout/contract';
import { i18n } from '../i18n';
import type errors from '../i18n/en/errors';

type Reason = keyof typeof errors;

/** An error with a stable `reason`. `status` is 0 if there was no HTTP response. */
export class AppError extends Error implements ErrorReply {
  constructor(
    readonly reason: string,
    message: string,
    readonly status = 0,
  ) {
    super(message);
  }
}

/** Creates an error that originates on the device. */
export const localError = (reason: Reason, status = 0) =>
  new AppError(reason, i18n.t(`errors.${reason}`), status);

export function throwIfAborted(signal: AbortSignal) {
  if (signal.aborted) {
    throw localError('cancelled');
  }
}

/** A body that is not an `ErrorReply` comes from a proxy or captive portal, so the error is retryable. */
export function replyError(status: number, body: unknown): AppError {
  const { data } = ErrorReply.safeParse(body);
  return data
    ? new AppError(data.reason, data.message, status)
    : localError('unavailable');
}

/** Whether `error` is a permanent 4xx rejection, which must not be retried. */
export const isRefusal = (error: unknown): error is AppError =>
  error instanceof AppError &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

export function errorReplyOf(error: unknown): ErrorReply {
  const { reason, message } =
    ErrorReply.safeParse(error).data ?? localError('unexpected');
  return { reason, message };
}

/** Returns the translation for a known `reason`, and otherwise the server's `message`. */
export function errorText(error: unknown): string {
  const { reason, message } = errorReplyOf(error);
  return i18n.exists(`errors.${reason}`)
    ? i18n.t(`errors.${reason as Reason}`)
    : message;
}
