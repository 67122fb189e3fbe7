import type { LoggerService } from '@nestjs/common';
import { pino, type DestinationStream, type Logger } from 'pino';
import { injectable } from '../injectable';
import type { Settings } from '../settings/settings';

export abstract class Log extends injectable<
  Pick<Logger, 'debug' | 'info' | 'warn' | 'error' | 'fatal'>
>() {}

/**
 * An error's message can quote what it failed on: query parameters, a request
 * body, a recipient. So only its kind, codes and call stack are logged.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, constraint, responseCode, syscall } = error as Error &
    Record<string, unknown>;
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    syscall,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export const createLog = (settings: Settings, to?: DestinationStream): Log =>
  pino(
    {
      level: settings.LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: level => ({ level }) },
      serializers: { err: describeError },
    },
    to,
  );

/** Sends the framework's own lines to the same log. */
export function forNest(log: Log): LoggerService {
  const at = (level: keyof Log) => (said: unknown) =>
    typeof said === 'string'
      ? log[level](said)
      : log[level]({ err: said }, 'The framework reported an error');
  return { log: at('debug'), warn: at('warn'), error: at('error') };
}
