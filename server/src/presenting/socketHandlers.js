import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '#protocol/limits.js';
import { OBJECT_CLIENT_EVENTS, OBJECT_SCALE_RANGE } from '#protocol/placedObjects.js';
import { normalizeAngle } from '#protocol/shapes.js';
import { STREAM_CLIENT_EVENTS } from '#protocol/streams.js';
import { handleSessionEvent } from '../liveSessions/sessionEvents.js';
import { placeObject, removeObject, transformObject } from './placedObjects.js';
import { setPage, setPlayback, setStream } from './streams.js';

const MAX_POSITION_SEC = DAY_MS / SECOND_MS;

const transformShape = {
  x: z.number(),
  y: z.number(),
  z: z.number(),
  yaw: z.number().transform(normalizeAngle),
  scale: z.number().min(OBJECT_SCALE_RANGE.min).max(OBJECT_SCALE_RANGE.max),
};
const confirmedSchema = z.boolean().default(false);
const objectSchema = z.object({ objectId: z.guid() });
const placeSchema = z.object({
  contentId: z.guid(),
  confirmed: confirmedSchema,
  ...transformShape,
});

const screenSchema = z.object({ screenObjectId: z.string() });
const streamSchema = screenSchema.extend({
  active: z.boolean().default(true),
  url: z.string().optional(),
  contentId: z.guid().optional(),
  confirmed: confirmedSchema,
});
const playbackSchema = screenSchema.extend({
  isPlaying: z.boolean().optional(),
  positionSec: z.number().min(0).max(MAX_POSITION_SEC).optional(),
});
const pageSchema = screenSchema.extend({ pageIndex: z.int().min(0) });

const EVENT_HANDLERS = [
  [OBJECT_CLIENT_EVENTS.place, placeSchema, placeObject],
  [OBJECT_CLIENT_EVENTS.transform, objectSchema.extend(transformShape), transformObject],
  [OBJECT_CLIENT_EVENTS.remove, objectSchema, removeObject],
  [STREAM_CLIENT_EVENTS.set, streamSchema, setStream],
  [STREAM_CLIENT_EVENTS.playback, playbackSchema, setPlayback],
  [STREAM_CLIENT_EVENTS.page, pageSchema, setPage],
];

export function registerPresentingSocketHandlers(context) {
  for (const [eventName, schema, handleEvent] of EVENT_HANDLERS) {
    handleSessionEvent(context, eventName, schema, ({ participant, payload }) =>
      handleEvent(context, participant, payload),
    );
  }
}
