import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { FINAL_QUALITY } from './bake/quality.js';
import { compileScene } from './compileScene.js';
import { renderSceneViews } from './render/sceneRenderer.js';

const COVER_SIZE = { width: 1200, height: 750 };
const JPEG_QUALITY = 82;

/** Images are rendered this many times larger and then reduced, which smooths thin lines. */
const SUPERSAMPLING_FACTOR = 2;

async function writeOutputFile(filePath, contents) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, contents);
}

/**
 * Writes a scene's `scene.glb`, `layout.json` and `cover.jpg` to `server/assets/scenes/<id>`, and
 * its `extraImages`, all relative to `rootDirectory`.
 *
 * @param {import('./compileScene.js').SceneDefinition} definition
 */
export async function buildScene(definition, rootDirectory) {
  const sceneDirectory = path.join('server/assets/scenes', definition.id);
  const { glb, layout } = await compileScene(definition, FINAL_QUALITY);
  await writeOutputFile(path.join(rootDirectory, sceneDirectory, 'scene.glb'), glb);
  await writeOutputFile(
    path.join(rootDirectory, sceneDirectory, 'layout.json'),
    `${JSON.stringify(layout)}\n`,
  );

  const cover = {
    filePath: path.join(sceneDirectory, 'cover.jpg'),
    camera: definition.coverCamera,
    ...COVER_SIZE,
  };
  const images = [cover, ...(definition.extraImages ?? [])];
  const views = images.map(({ camera, width, height }) => ({
    ...camera,
    width: width * SUPERSAMPLING_FACTOR,
    height: height * SUPERSAMPLING_FACTOR,
  }));
  const renders = await renderSceneViews({ ...definition, glb, layout }, views);
  for (const [index, { filePath, width, height }] of images.entries()) {
    const jpeg = sharp(renders[index])
      .resize(width, height)
      .jpeg({ quality: JPEG_QUALITY, mozjpeg: true });
    await writeOutputFile(path.join(rootDirectory, filePath), await jpeg.toBuffer());
  }
}
