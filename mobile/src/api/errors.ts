import { ErrorReply } from '@turnout/contract';
import { i18n } from '../i18n';
import type errors from '../i18n/en/errors';

type Reason = keyof typeof errors;

/** A failure with a stable reason. `status` is 0 where the server gave no answer. */
export class AppError extends Error implements ErrorReply {
  constructor(
    readonly reason: string,
    message: string,
    readonly status = 0,
  ) {
    super(message);
  }
}

/** A failure that the device found by itself. */
export const localError = (reason: Reason, status = 0) =>
  new AppError(reason, i18n.t(`errors.${reason}`), status);

/** An answer without our error shape came from something in between, so it refuses nothing. */
export function replyError(status: number, body: unknown): AppError {
  const { data } = ErrorReply.safeParse(body);
  return data
    ? new AppError(data.reason, data.message, status)
    : localError('unavailable');
}

/** Whether the server has said no for good, so that trying again is pointless. */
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

/** The sentence to show: ours for a reason that we know, otherwise the server's. */
export function errorText(error: unknown): string {
  const { reason, message } = errorReplyOf(error);
  return i18n.exists(`errors.${reason}`)
    ? i18n.t(`errors.${reason as Reason}`)
    : message;
}
