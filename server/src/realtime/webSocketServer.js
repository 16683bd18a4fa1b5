import { Sender, WebSocket, WebSocketServer } from 'ws';

const TEXT_FRAME_OPTIONS = { fin: true, opcode: 1, mask: false, readOnly: false, rsv1: false };

const webSocketsByRequest = new WeakMap();

/** Returns the WebSocket frame of a text message, which any number of connections can share. */
export function encodeTextFrame(text) {
  return Buffer.concat(Sender.frame(Buffer.from(text), TEXT_FRAME_OPTIONS));
}

class InterceptingWebSocket extends WebSocket {
  /** @type {import('node:net').Socket} */
  tcpSocket = null;

  /** Its `interceptMessage(bytes)` returns true to withhold a message from the listeners. */
  interceptor = null;

  emit(eventName, ...eventArguments) {
    if (eventName === 'message' && this.interceptor?.interceptMessage(eventArguments[0])) {
      return true;
    }
    return super.emit(eventName, ...eventArguments);
  }

  /**
   * Writes the result of `encodeTextFrame`, where `send` would frame it again and write two buffers.
   * Returns false, and writes nothing, when the connection is not open or has unsent bytes.
   */
  writeFrame(frameBytes) {
    if (this.readyState !== WebSocket.OPEN || this.bufferedAmount > 0) return false;
    this.tcpSocket.write(frameBytes);
    return true;
  }
}

/** The `wsEngine` of Socket.IO. It makes each WebSocket available to `findWebSocket`. */
export class InterceptingWebSocketServer extends WebSocketServer {
  constructor(options) {
    // Compression makes `send` asynchronous, so `writeFrame` could overtake it.
    super({ ...options, perMessageDeflate: false, WebSocket: InterceptingWebSocket });
  }

  handleUpgrade(request, tcpSocket, head, callback) {
    super.handleUpgrade(request, tcpSocket, head, (webSocket) => {
      webSocket.tcpSocket = tcpSocket;
      webSocketsByRequest.set(request, webSocket);
      callback(webSocket, request);
    });
  }
}

/** Returns null for a socket that connected with HTTP long-polling. */
export function findWebSocket(socket) {
  return webSocketsByRequest.get(socket.request) ?? null;
}
