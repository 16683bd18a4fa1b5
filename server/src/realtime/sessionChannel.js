/**
 * Positions and session broadcasts are nearly all of a node's messages, and Socket.IO's layers are a
 * large part of their CPU time. This module reads and writes the same packets on the WebSocket.
 */
import { CLIENT_EVENTS } from '#protocol/socketEvents.js';
import { encodeTextFrame, findWebSocket } from './webSocketServer.js';

/** Engine.IO's `message` type, then Socket.IO's `EVENT` type. A JSON array follows. */
const EVENT_PACKET_PREFIX = '42';
const POSITION_PACKET_PREFIX = [
  ...Buffer.from(`${EVENT_PACKET_PREFIX}["${CLIENT_EVENTS.position}",`),
];

/** A client with more unsent packets is disconnected, because a delta frame cannot be dropped. */
export const MAX_QUEUED_PACKETS = 500;

function isPositionPacket(packet) {
  return POSITION_PACKET_PREFIX.every((byte, index) => packet[index] === byte);
}

/** Returns null unless the event has exactly one argument. */
function parsePositionPacket(packet) {
  try {
    return JSON.parse(packet.toString('utf8', POSITION_PACKET_PREFIX.length, packet.length - 1));
  } catch {
    return null;
  }
}

/** Returns the argument of `sendEvent`. `payload` cannot hold binary data. */
export function encodeEvent(eventName, payload) {
  const packet = EVENT_PACKET_PREFIX + JSON.stringify([eventName, payload]);
  return { eventName, payload, frameBytes: encodeTextFrame(packet) };
}

/** Carries one socket's `position` events and its session's broadcasts. */
export class SessionChannel {
  #socket;
  #webSocket;
  #countEvent;
  #latestPacket = null;
  #latestPose = null;
  #queuedPacketCount = 0;

  /** Calls `countEvent` for each event that it withholds from Socket.IO. */
  constructor(socket, countEvent) {
    this.#socket = socket;
    this.#webSocket = findWebSocket(socket);
    this.#countEvent = countEvent;
    if (this.#webSocket) this.#webSocket.interceptor = this;
    socket.conn.on('packetCreate', () => (this.#queuedPacketCount += 1));
    socket.conn.on('drain', () => (this.#queuedPacketCount = 0));
    socket.on('disconnect', () => (this.#webSocket = null));
  }

  /** Keeps a `position` packet unparsed, because only the last one before a tick is used. */
  interceptMessage(packet) {
    if (!isPositionPacket(packet)) return false;
    this.#latestPacket = packet;
    this.#countEvent();
    return true;
  }

  /** Receives the payload of a `position` event that Socket.IO has parsed. */
  receivePose(pose) {
    this.#latestPacket = null;
    this.#latestPose = pose;
  }

  discardPose() {
    this.receivePose(null);
  }

  /** Returns the last unvalidated `position` payload since the previous call, or null. */
  takePose() {
    const pose = this.#latestPacket ? parsePositionPacket(this.#latestPacket) : this.#latestPose;
    this.discardPose();
    return pose;
  }

  /** The event never overtakes a packet that Socket.IO has queued. */
  sendEvent({ eventName, payload, frameBytes }) {
    const isWritten = this.#queuedPacketCount === 0 && this.#webSocket?.writeFrame(frameBytes);
    if (!isWritten && this.#socket.connected) this.#socket.emit(eventName, payload);
  }

  closeIfStalled() {
    if (this.#queuedPacketCount > MAX_QUEUED_PACKETS) this.#socket.conn.close(true);
  }
}
