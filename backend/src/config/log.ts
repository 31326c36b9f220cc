import pino, { type DestinationStream, type Logger } from 'pino';
import { ZodError } from 'zod';

/** Where a fault happened, without its message or fields, which can quote what someone wrote. */
function traceOf(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, status, constraint, table, column } = error as Error & Record<string, unknown>;
  const frames = error.stack?.replace(error.message, '').match(/^\s+at .*/gm) ?? [];
  return {
    type: error.constructor.name,
    code,
    status,
    constraint,
    table,
    column,
    field: error instanceof ZodError ? error.issues[0]?.path.join('.') : undefined,
    stack: frames.map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : traceOf(error.cause),
  };
}

export function openLog(destination?: DestinationStream): Logger {
  return pino({ base: null, serializers: { fault: traceOf } }, destination);
}
