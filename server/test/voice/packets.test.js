import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fastCheck from 'fast-check';
import { createHeaderRewriter } from '../../src/voice/sfu/headerRewriter.js';
import {
  MAX_PACKETS_PER_SECOND,
  MAX_PAYLOAD_BYTES,
  MAX_QUEUED_PACKETS,
  createPacketQueue,
} from '../../src/voice/sfu/packetQueue.js';
import {
  OPUS_FRAME_SAMPLES,
  OPUS_PAYLOAD_TYPE,
  parseOpusPacket,
} from '../../src/voice/sfu/rtpPackets.js';
import { buildRtpPacket } from '../support/testVoicePeer.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

function buildPacket(sequenceNumber, payload = Buffer.alloc(80)) {
  return {
    sequenceNumber,
    timestamp: sequenceNumber * OPUS_FRAME_SAMPLES,
    hasMarker: false,
    payload,
  };
}

describe('parseOpusPacket', () => {
  test('returns the fields that a packet was built from', () => {
    const fieldsArbitrary = fastCheck.record({
      sequenceNumber: fastCheck.nat(0xffff),
      timestamp: fastCheck.nat(0xffff_ffff),
      hasMarker: fastCheck.boolean(),
      audioLevel: fastCheck.nat(127),
      payload: fastCheck.uint8Array({ minLength: 1 }).map((bytes) => Buffer.from(bytes)),
    });

    fastCheck.assert(
      fastCheck.property(fieldsArbitrary, (fields) => {
        assert.deepEqual(parseOpusPacket(buildRtpPacket(fields)), { ...fields });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns null or a non-empty payload for any header flags and bytes', () => {
    const bytesArbitrary = fastCheck.uint8Array({ maxLength: 90, size: 'max' });

    fastCheck.assert(
      fastCheck.property(fastCheck.nat(0x3f), bytesArbitrary, (flags, bytes) => {
        const packet = parseOpusPacket(Buffer.from([0x80 | flags, OPUS_PAYLOAD_TYPE, ...bytes]));
        assert.ok(packet === null || packet.payload.length > 0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('skips a CSRC, another header extension and padding', () => {
    const parts = [
      'b16f0001000003c00000002a',
      '00000007',
      'bede0002',
      '31aaaa0010940000',
      'f8fffe',
      '0002',
    ];

    const packet = parseOpusPacket(Buffer.from(parts.join(''), 'hex'));

    assert.deepEqual([packet.audioLevel, packet.payload.toString('hex')], [20, 'f8fffe']);
  });
});

describe('createHeaderRewriter', () => {
  test('gives consecutive sequence numbers across any source switches', () => {
    const sourcesArbitrary = fastCheck.array(
      fastCheck.record({
        firstSequenceNumber: fastCheck.nat(0xffff),
        packetCount: fastCheck.nat(30),
      }),
    );

    fastCheck.assert(
      fastCheck.property(sourcesArbitrary, (sources) => {
        const rewriter = createHeaderRewriter();
        let expectedSequenceNumber = 1;
        for (const { firstSequenceNumber, packetCount } of sources) {
          rewriter.resetSource();
          for (let index = 0; index < packetCount; index += 1) {
            const header = rewriter.rewriteHeader(
              buildPacket((firstSequenceNumber + index) & 0xffff),
              0,
            );
            assert.equal(header.sequenceNumber, expectedSequenceNumber++);
          }
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('advances the timestamp by the elapsed frames and sets the marker on a switch', () => {
    const rewriter = createHeaderRewriter();
    const { timestamp } = rewriter.rewriteHeader(buildPacket(10), 1000);

    rewriter.resetSource();
    const header = rewriter.rewriteHeader(buildPacket(5000), 1100);

    assert.deepEqual(header, {
      sequenceNumber: 2,
      timestamp: timestamp + 5 * OPUS_FRAME_SAMPLES,
      hasMarker: true,
    });
  });

  for (const [title, received, expected] of [
    ['preserves a gap and a reordering within one source', [10, 13, 12], [1, 4, 3]],
    ['drops a late packet that precedes the switch', [10, 9, 11], [1, undefined, 2]],
    ['drops a repeat of the newest packet', [10, 11, 11], [1, 2, undefined]],
    ['stays consecutive when the source jumps', [10, 30_000, 30_001], [1, 2, 3]],
  ]) {
    test(title, () => {
      const rewriter = createHeaderRewriter();

      const headers = received.map((sequenceNumber) =>
        rewriter.rewriteHeader(buildPacket(sequenceNumber), 0),
      );

      assert.deepEqual(
        headers.map((header) => header?.sequenceNumber),
        expected,
      );
    });
  }
});

describe('createPacketQueue', () => {
  test('drops the oldest packet when it is full', () => {
    const queue = createPacketQueue();
    const packets = Array.from({ length: MAX_QUEUED_PACKETS + 1 }, (_packet, index) =>
      buildPacket(index),
    );

    for (const packet of packets) queue.addPacket(packet, 0);

    assert.deepEqual(queue.takePackets(), packets.slice(1));
  });

  test('drops packets above the rate limit until the next second', () => {
    const queue = createPacketQueue();
    for (let index = 0; index < MAX_PACKETS_PER_SECOND; index += 1) {
      queue.addPacket(buildPacket(index), 0);
    }
    queue.takePackets();

    queue.addPacket(buildPacket(999), 999);
    queue.addPacket(buildPacket(1000), 1000);

    assert.deepEqual(queue.takePackets(), [buildPacket(1000)]);
  });

  test('drops a payload above the size limit', () => {
    const queue = createPacketQueue();

    queue.addPacket(buildPacket(1, Buffer.alloc(MAX_PAYLOAD_BYTES + 1)), 0);

    assert.deepEqual(queue.takePackets(), []);
  });
});
