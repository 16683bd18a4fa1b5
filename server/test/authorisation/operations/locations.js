import path from 'node:path';
import { createSolidImage } from '../../support/sampleFiles.js';
import { createPublishedLocation, getLocationDraft } from '../../support/testLocations.js';
import {
  EVERYONE,
  FORBIDDEN_TO_OTHERS,
  HIDDEN_FROM_OTHERS,
  PAID_TIERS,
  SIGNED_IN,
  addTierGate,
} from '../outcomes.js';
import { getTitle } from '../scenario.js';

const COVER = await createSolidImage({ width: 640, height: 480 }).jpeg().toBuffer();

function createLocationSetUp(scope, attributes) {
  return async ({ owner }) => {
    const { id, coverUrl } = await createPublishedLocation(owner, {
      name: getTitle(scope),
      scope,
      ...attributes,
    });
    return { locationId: id, fileName: path.basename(new URL(coverUrl).pathname) };
  };
}

const setUpPublicLocation = createLocationSetUp('public');
const setUpOrgLocation = createLocationSetUp('org');
const setUpPrivateLocation = createLocationSetUp('private');

async function setUpNonPublicLocations(scenario) {
  await setUpOrgLocation(scenario);
  await setUpPrivateLocation(scenario);
}

async function getDraftBody({ owner, locationId }) {
  const { revision, document } = await getLocationDraft(owner, { id: locationId });
  return { revision, document };
}

export const LOCATION_RULES = [
  {
    operationId: 'getSceneFile',
    setUp: () => ({ sceneId: 'central', fileName: 'cover.jpg' }),
    expected: EVERYONE,
  },
  { operationId: 'getPropFile', setUp: () => ({ fileName: 'armchair.png' }), expected: EVERYONE },
  {
    operationId: 'getSignImage',
    query: { style: 'title', text: 'Welcome', aspectRatio: 4 },
    expected: SIGNED_IN,
  },
  { operationId: 'listProps', expected: SIGNED_IN },
  { operationId: 'listLocationTemplates', expected: SIGNED_IN },
  {
    operationId: 'getLocationTemplate',
    setUp: () => ({ templateId: 'expoHall' }),
    expected: SIGNED_IN,
  },

  {
    operationId: 'listLocations',
    setUp: setUpNonPublicLocations,
    query: { limit: 100 },
    expected: SIGNED_IN,
    returnsSecret: true,
  },
  ...['getLocation', 'joinLocation'].flatMap((operationId) => [
    { operationId, condition: 'public', setUp: setUpPublicLocation, expected: SIGNED_IN },
    { operationId, condition: 'org', setUp: setUpOrgLocation, expected: HIDDEN_FROM_OTHERS },
    {
      operationId,
      condition: 'private',
      setUp: setUpPrivateLocation,
      expected: HIDDEN_FROM_OTHERS,
    },
  ]),
  {
    operationId: 'getLocationImage',
    condition: 'public',
    setUp: createLocationSetUp('public', { cover: COVER }),
    expected: EVERYONE,
  },
  {
    operationId: 'getLocationImage',
    condition: 'org',
    setUp: createLocationSetUp('org', { cover: COVER }),
    expected: { ...HIDDEN_FROM_OTHERS, anonymous: 'not_found' },
  },

  {
    operationId: 'createLocation',
    body: { name: 'Kestrel HQ', templateId: 'expoHall' },
    expected: PAID_TIERS,
  },
  {
    operationId: 'deleteLocation',
    condition: 'public',
    setUp: setUpPublicLocation,
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    operationId: 'deleteLocation',
    condition: 'org',
    setUp: setUpOrgLocation,
    expected: HIDDEN_FROM_OTHERS,
  },

  // A draft is not public even when its location is.
  {
    operationId: 'listLocationDrafts',
    setUp: setUpNonPublicLocations,
    expected: SIGNED_IN,
    returnsSecret: true,
  },
  {
    operationId: 'getLocationDraft',
    setUp: setUpPublicLocation,
    expected: addTierGate(HIDDEN_FROM_OTHERS),
  },
  {
    operationId: 'saveLocationDraft',
    setUp: setUpPublicLocation,
    body: getDraftBody,
    expected: addTierGate(HIDDEN_FROM_OTHERS),
  },
  {
    operationId: 'saveLocationCover',
    setUp: setUpPublicLocation,
    file: COVER,
    expected: addTierGate(HIDDEN_FROM_OTHERS),
  },
  {
    operationId: 'publishLocation',
    setUp: setUpPublicLocation,
    expected: addTierGate(HIDDEN_FROM_OTHERS),
  },
];
