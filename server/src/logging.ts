import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

type LoggedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: LoggedError;
};

/** PostgreSQL quotes the offending value in the message of this class of error. */
const DATA_EXCEPTION_CLASS = '22';

/** An error without what users sent: no query parameters, and none of PostgreSQL's row details. */
export function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  // A stack starts by repeating the message.
  const frames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? [];
  return {
    type: error.constructor.name,
    message: messageOf(error),
    stack: frames.join('\n'),
    code: 'code' in error ? error.code : undefined,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** One line on what went wrong at the bottom of a chain of causes, for a terminal. */
export function describeFailure(error: unknown): string {
  let logged = serializeError(error);
  while (logged.cause) logged = logged.cause;
  return logged.message || String(logged.code);
}

function messageOf(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return 'PostgreSQL refused a value';
  }
  return error.message;
}
