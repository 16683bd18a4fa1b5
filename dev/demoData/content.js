import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ASSETS_DIRECTORY } from '../../server/src/scenes/catalog.js';
import { encodeMedia } from '../../server/test/support/sampleFiles.js';
import { createSlideDeck } from '../../server/test/support/samplePdfs.js';
import { createDraft, sendFile } from '../../server/test/support/testContent.js';
import { signInAs } from './accounts.js';
import { createTurbineGlb } from './turbineModel.js';

const VIDEO_DURATION_SEC = 20;
const SLIDE_HEADINGS_BY_SCENE_ID = {
  enterprise: 'Welcome to Kestrel Labs',
  education: 'Your first week of training',
  creative: 'See you at the winter concert',
};

function getCoverPath(sceneId) {
  return path.join(ASSETS_DIRECTORY, 'scenes', sceneId, 'cover.jpg');
}

/** A slow pan across a scene's cover. */
function createVideo() {
  const filters = `scale=960:-2,format=yuv420p,loop=-1:1,crop=640:360:320*t/${VIDEO_DURATION_SEC}`;
  return encodeMedia('mp4', [
    '-i',
    getCoverPath('central'),
    '-vf',
    filters,
    '-t',
    String(VIDEO_DURATION_SEC),
    '-preset',
    'ultrafast',
  ]);
}

async function createSlidesPdf() {
  const slides = Object.entries(SLIDE_HEADINGS_BY_SCENE_ID).map(async ([sceneId, heading]) => ({
    heading,
    jpeg: await readFile(getCoverPath(sceneId)),
  }));
  return createSlideDeck(await Promise.all(slides));
}

export const DEMO_CONTENT = [
  {
    email: 'joy@harbour.example',
    title: 'Concert poster',
    type: 'image',
    scope: 'public',
    createFile: () => readFile(getCoverPath('creative')),
  },
  {
    email: 'ana@kestrel.example',
    title: 'Venue photo',
    type: 'image',
    scope: 'private',
    createFile: () => readFile(getCoverPath('education')),
  },
  {
    email: 'ana@kestrel.example',
    title: 'Onboarding deck',
    type: 'slides',
    scope: 'org',
    createFile: createSlidesPdf,
  },
  {
    email: 'ana@kestrel.example',
    title: 'Wind turbine',
    type: 'model',
    scope: 'public',
    createFile: createTurbineGlb,
  },
  {
    email: 'ana@kestrel.example',
    title: 'Welcome film',
    type: 'video',
    scope: 'public',
    createFile: createVideo,
  },
];

/** The items finish converting in the background. */
export async function seedContent(server) {
  for (const { email, createFile, ...attributes } of DEMO_CONTENT) {
    const owner = await signInAs(server, email);
    await sendFile(owner, await createDraft(owner, attributes), await createFile()).expect(200);
  }
}
