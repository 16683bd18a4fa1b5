import pino from 'pino';

/** Other properties of an error can hold row values, request bodies or a database client. */
function serializeError({ name, message, code, stack }) {
  return { name, message, code, stack };
}

export function createLogger(config) {
  return pino({ level: config.logLevel, serializers: { err: serializeError } });
}
