import { WebSocket, WebSocketServer } from 'ws';

const webSocketsByRequest = new WeakMap();

class InterceptingWebSocket extends WebSocket {
  /** Its `interceptMessage(bytes)` returns true to withhold a message from the listeners. */
  interceptor = null;

  emit(eventName, ...eventArguments) {
    if (eventName === 'message' && this.interceptor?.interceptMessage(eventArguments[0]))
      return true;
    return super.emit(eventName, ...eventArguments);
  }
}

/** The `wsEngine` of Socket.IO. It makes each WebSocket available to `findWebSocket`. */
export class InterceptingWebSocketServer extends WebSocketServer {
  constructor(options) {
    super({ ...options, WebSocket: InterceptingWebSocket });
  }

  handleUpgrade(request, tcpSocket, head, callback) {
    super.handleUpgrade(request, tcpSocket, head, (webSocket) => {
      webSocketsByRequest.set(request, webSocket);
      callback(webSocket, request);
    });
  }
}

/** Returns null for a socket that connected with HTTP long-polling. */
export function findWebSocket(socket) {
  return webSocketsByRequest.get(socket.request) ?? null;
}
