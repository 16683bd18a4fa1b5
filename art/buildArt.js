/** Builds the committed art: `npm run build:art [-- NAME...]`. Without names, it builds everything. */

import path from 'node:path';
import { buildAvatars } from './avatars/buildAvatars.js';
import { buildBrandImages } from './brand/buildBrandImages.js';
import { buildProps } from './props/buildProps.js';
import { buildScene } from './scenes/buildScene.js';
import { INTERIOR_SCENES } from './scenes/interiors/interiorScenes.js';
import { PLAZA_SCENES } from './scenes/plazas/plazaScenes.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const BUILD_TARGETS = new Map([
  ...[...PLAZA_SCENES, ...INTERIOR_SCENES].map((definition) => [
    definition.id,
    () => buildScene(definition, ROOT_DIRECTORY),
  ]),
  ['avatars', buildAvatars],
  ['props', () => buildProps(path.join(ROOT_DIRECTORY, 'server/assets/props'))],
  ['brand', () => buildBrandImages(path.join(ROOT_DIRECTORY, 'assets'))],
]);

const targetNames = [...BUILD_TARGETS.keys()];
const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find((name) => !BUILD_TARGETS.has(name));
if (unknownName !== undefined) {
  console.error(`NAME must be one of ${targetNames.join(', ')}, received ${unknownName}`);
  process.exit(1);
}

for (const name of requestedNames.length > 0 ? requestedNames : targetNames) {
  console.log(`Building ${name}`);
  await BUILD_TARGETS.get(name)();
}
