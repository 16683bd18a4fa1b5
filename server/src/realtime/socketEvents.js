import { ApiError } from '../platform/errors.js';

function parsePayload(schema, payload) {
  const { data, error } = schema.safeParse(payload ?? {});
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new ApiError('invalid_request', `${['payload', ...path].join('.')}: ${message}`);
}

/**
 * Handles an acknowledged client event. The handler's result, or its `ApiError`, is the
 * acknowledgement, unless the handler has already called `acknowledge`.
 *
 * @param {string} eventName
 * @param {import('zod').ZodType} schema
 * @param {(request: { socket: object, user: object, payload: object, acknowledge: Function }) => unknown} handler
 */
export function handleSocketEvent(context, eventName, schema, handler) {
  context.socketHandlers.set(eventName, (socket, payload, acknowledge) =>
    handler({
      socket,
      user: socket.data.user,
      payload: parsePayload(schema, payload),
      acknowledge,
    }),
  );
}
