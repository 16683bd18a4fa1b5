import { hashToken } from '../../../src/platform/crypto.js';
import { createPng } from '../../support/sampleFiles.js';
import { createDraft, createReadyContent } from '../../support/testContent.js';
import {
  FORBIDDEN_TO_OTHERS,
  HIDDEN_FROM_OTHERS,
  PAID_TIERS,
  SIGNED_IN,
  addTierGate,
} from '../outcomes.js';
import { getTitle } from '../scenario.js';

function createItem({ server, owner }, scope) {
  return createReadyContent(server, owner, { title: getTitle(scope), scope });
}

function createItemSetUp(scope) {
  return async (scenario) => ({ contentId: (await createItem(scenario, scope)).id });
}

async function setUpNonPublicItems(scenario) {
  await createItem(scenario, 'org');
  await createItem(scenario, 'private');
}

async function setUpDraft({ owner }) {
  return { storageKey: (await createDraft(owner)).storageKey };
}

async function setUpFileUrl(scenario) {
  const { pathname, searchParams } = new URL((await createItem(scenario, 'org')).fileUrl);
  const [kind, resourceId, fileName] = pathname.split('/').slice(-3);
  return { kind, resourceId, fileName, signedQuery: Object.fromEntries(searchParams) };
}

export const CONTENT_RULES = [
  { operationId: 'getStorageUsage', expected: SIGNED_IN },
  {
    operationId: 'createContent',
    body: { title: 'Stage plan', type: 'image' },
    expected: PAID_TIERS,
  },
  {
    operationId: 'uploadFile',
    setUp: setUpDraft,
    file: () => createPng(),
    expected: addTierGate(HIDDEN_FROM_OTHERS),
  },

  ...[undefined, 'mine', 'org', 'public'].map((source) => ({
    operationId: 'listContent',
    condition: source,
    setUp: setUpNonPublicItems,
    query: { source },
    expected: SIGNED_IN,
    returnsSecret: source !== 'public',
  })),

  {
    operationId: 'getContent',
    condition: 'public',
    setUp: createItemSetUp('public'),
    expected: SIGNED_IN,
  },
  {
    operationId: 'getContent',
    condition: 'org',
    setUp: createItemSetUp('org'),
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'getContent',
    condition: 'private',
    setUp: createItemSetUp('private'),
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'updateContent',
    condition: 'public',
    setUp: createItemSetUp('public'),
    body: { title: 'Renamed' },
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    operationId: 'updateContent',
    condition: 'org',
    setUp: createItemSetUp('org'),
    body: { scope: 'public', title: 'Renamed' },
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'deleteContent',
    condition: 'public',
    setUp: createItemSetUp('public'),
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    operationId: 'deleteContent',
    condition: 'org',
    setUp: createItemSetUp('org'),
    expected: HIDDEN_FROM_OTHERS,
  },

  {
    operationId: 'getFile',
    condition: "the owner's URL",
    setUp: setUpFileUrl,
    query: ({ signedQuery }) => signedQuery,
    // The owner's media player sends the URL without a bearer token.
    expected: { ...HIDDEN_FROM_OTHERS, anonymous: 'allowed' },
  },
  {
    operationId: 'getFile',
    condition: "the owner's signature with the caller as the viewer",
    setUp: setUpFileUrl,
    query: ({ signedQuery, caller }) => ({
      ...signedQuery,
      viewer: hashToken(caller?.token ?? ''),
    }),
    expected: { ...FORBIDDEN_TO_OTHERS, anonymous: 'forbidden' },
  },
];
