import { mkdir, writeFile } from 'node:fs/promises';
import { BODY_PRESETS } from '@rotunda/protocol/avatarOptions.js';
import {
  ANIMATION_ASSET_NAME,
  LODS,
  PART_NAMES,
} from '../../src/components/avatars/avatarAssetFormat.js';
import { bakeAnimation } from './animation/bakeAnimation.js';
import { AVATAR_DIRECTORY, getAvatarFilePath } from './avatarFiles.js';
import { encodeAnimationGlb, encodePartGlb } from './encodeGlb.js';
import { buildHeadMesh, buildOutfitMesh } from './partMeshes.js';

/** Writes a GLB for each head and outfit, and the baked animation, to `assets/avatars/`. */
export async function buildAvatars() {
  await mkdir(AVATAR_DIRECTORY, { recursive: true });
  await writeFile(
    getAvatarFilePath(ANIMATION_ASSET_NAME),
    await encodeAnimationGlb(bakeAnimation()),
  );
  for (const partName of PART_NAMES) {
    const buildPartMesh = BODY_PRESETS.includes(partName) ? buildHeadMesh : buildOutfitMesh;
    const lodMeshes = await Promise.all(LODS.map((lod) => buildPartMesh(partName, lod)));
    await writeFile(getAvatarFilePath(partName), await encodePartGlb(lodMeshes));
  }
}
