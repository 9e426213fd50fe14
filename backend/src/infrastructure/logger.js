import pino from 'pino';

/**
 * Keeps what locates an error and drops its message: PostgreSQL, SMTP and parser messages quote
 * the values that caused them, which may be health data or an email address.
 */
export function serializeError({
  name,
  code,
  syscall,
  table,
  constraint,
  routine,
  message,
  stack,
}) {
  const frames =
    String(stack)
      .replace(message, '')
      .match(/^ {4}at .+$/gm) ?? [];
  return {
    type: name,
    code,
    syscall,
    table,
    constraint,
    routine,
    frames: frames.map((frame) => frame.trim()),
  };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
