import { createReadyContent } from '../../support/testContent.js';
import { sendEvent } from '../../support/testFacilitation.js';
import { OBJECT_TRANSFORM } from '../../support/testPresenting.js';
import {
  FORBIDDEN_TO_OTHERS,
  HIDDEN_FROM_OTHERS,
  PAID_TIERS,
  SIGNED_IN,
  addTierGate,
} from '../outcomes.js';
import { getTitle } from '../scenario.js';

const SCREEN = { screenObjectId: 'main' };
const NON_HOSTS_MAY_LOAD = { settings: { allowNonHostContent: true }, callerRole: 'participants' };

function getPlacePayload({ contentId }) {
  return { contentId, confirmed: true, ...OBJECT_TRANSFORM };
}

function getStreamPayload({ contentId }) {
  return { contentId, confirmed: true, ...SCREEN };
}

function createItemSetUp(type, scope) {
  return async ({ server, owner }) => {
    const item = await createReadyContent(server, owner, { type, title: getTitle(scope), scope });
    return { contentId: item.id };
  };
}

const setUpPublicSlides = createItemSetUp('slides', 'public');
const setUpPublicVideo = createItemSetUp('video', 'public');

async function setUpObject(scenario) {
  const payload = getPlacePayload(await setUpPublicSlides(scenario));
  const object = await sendEvent(scenario.host, 'object:place', payload);
  return { objectId: object.id };
}

async function setUpSlideStream(scenario) {
  await sendEvent(scenario.host, 'stream:set', getStreamPayload(await setUpPublicSlides(scenario)));
}

async function setUpVideoStream(scenario) {
  await sendEvent(scenario.host, 'stream:set', getStreamPayload(await setUpPublicVideo(scenario)));
}

const PLACE = { eventName: 'object:place', payload: getPlacePayload };
const STREAM = { eventName: 'stream:set', payload: getStreamPayload };
const OBJECT_EVENTS = [
  { eventName: 'object:transform', payload: ({ objectId }) => ({ objectId, ...OBJECT_TRANSFORM }) },
  { eventName: 'object:remove', payload: ({ objectId }) => ({ objectId }) },
];

export const PRESENTING_RULES = [
  { ...PLACE, setUp: setUpPublicSlides, expected: FORBIDDEN_TO_OTHERS },
  {
    ...PLACE,
    ...NON_HOSTS_MAY_LOAD,
    condition: 'allowed, a public item',
    setUp: setUpPublicSlides,
    expected: SIGNED_IN,
  },
  {
    ...PLACE,
    ...NON_HOSTS_MAY_LOAD,
    condition: 'allowed, an org item',
    setUp: createItemSetUp('slides', 'org'),
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    ...PLACE,
    ...NON_HOSTS_MAY_LOAD,
    condition: 'allowed, a private item',
    setUp: createItemSetUp('slides', 'private'),
    expected: HIDDEN_FROM_OTHERS,
  },

  ...OBJECT_EVENTS.flatMap((event) => [
    { ...event, setUp: setUpObject, expected: FORBIDDEN_TO_OTHERS },
    { ...event, setUp: setUpObject, callerRole: 'hostsElsewhere', expected: HIDDEN_FROM_OTHERS },
  ]),

  { ...STREAM, setUp: setUpPublicSlides, expected: addTierGate(FORBIDDEN_TO_OTHERS) },
  {
    ...STREAM,
    ...NON_HOSTS_MAY_LOAD,
    condition: 'allowed, a public video',
    setUp: setUpPublicVideo,
    expected: addTierGate(FORBIDDEN_TO_OTHERS),
  },
  {
    ...STREAM,
    callerRole: 'hostsElsewhere',
    condition: 'a public video',
    setUp: setUpPublicVideo,
    expected: PAID_TIERS,
  },
  {
    ...STREAM,
    ...NON_HOSTS_MAY_LOAD,
    condition: 'allowed, an org item',
    setUp: createItemSetUp('slides', 'org'),
    expected: addTierGate(HIDDEN_FROM_OTHERS),
  },
  {
    eventName: 'stream:set',
    condition: "stopping the host's stream",
    setUp: setUpSlideStream,
    payload: { ...SCREEN, active: false },
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    eventName: 'stream:page',
    setUp: setUpSlideStream,
    payload: { ...SCREEN, pageIndex: 1 },
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    eventName: 'stream:playback',
    setUp: setUpVideoStream,
    payload: { ...SCREEN, isPlaying: false },
    expected: FORBIDDEN_TO_OTHERS,
  },
];
