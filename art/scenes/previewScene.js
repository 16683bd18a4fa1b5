/** Renders a contact sheet of one scene. docs/art.md describes the options. */

import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { getGLPrimitiveCount } from '@gltf-transform/functions';
import sharp from 'sharp';
import { measureModel } from '../validation/builtModel.js';
import { DRAFT_QUALITY, FINAL_QUALITY } from './bake/quality.js';
import { compileScene } from './compileScene.js';
import { createRange } from './math/scalars.js';
import { renderSceneViews } from './render/sceneRenderer.js';

const SHEET_WIDTH = 2000;
const TILE_ASPECT_RATIO = 1.6;
const FIELD_OF_VIEW = 62;
const CAMERA_HEIGHT = 2;

const OPTIONS = {
  output: { type: 'string' },
  view: { type: 'string', multiple: true },
  final: { type: 'boolean' },
  depth16: { type: 'boolean' },
};

function createSurroundCameras({ x, y, z, yaw }) {
  return createRange(4).map((quarterTurns) => {
    const viewYaw = yaw - (quarterTurns * Math.PI) / 2;
    return {
      position: [x, y + CAMERA_HEIGHT, z],
      target: [x + Math.sin(viewYaw), y + CAMERA_HEIGHT, z + Math.cos(viewYaw)],
    };
  });
}

function createCameras(viewName, definition, layout) {
  switch (viewName) {
    case 'cover':
      return [definition.coverCamera];
    case 'spawn':
      return createSurroundCameras(layout.spawnPoints[0]);
    case 'stage':
      return createSurroundCameras(layout.stage);
    case 'seat':
      return createSurroundCameras(layout.seats[Math.floor(layout.seats.length / 3)]);
    default: {
      const numbers = viewName.split(',').map(Number);
      if (numbers.length < 6 || numbers.some(Number.isNaN)) {
        throw new RangeError(
          `--view must be cover, spawn, stage, seat or 6 to 7 numbers, received ${viewName}`,
        );
      }
      return [
        { position: numbers.slice(0, 3), target: numbers.slice(3, 6), fieldOfView: numbers[6] },
      ];
    }
  }
}

async function printStatistics({ glb, layout }) {
  const { document, ...totals } = await measureModel(glb);
  for (const node of document.getRoot().listNodes()) {
    const [primitive] = node.getMesh().listPrimitives();
    console.log(node.getName(), getGLPrimitiveCount(primitive));
  }
  console.log({ ...totals, seatCount: layout.seats.length });
}

const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
if (positionals.length !== 1 || !options.output) {
  throw new Error(
    'Usage: previewScene.js MODULE_PATH --output FILE [--view VIEW]... [--final] [--depth16]',
  );
}

const { sceneDefinition } = await import(pathToFileURL(path.resolve(positionals[0])));
const compiledScene = await compileScene(
  sceneDefinition,
  options.final ? FINAL_QUALITY : DRAFT_QUALITY,
);
await printStatistics(compiledScene);

const cameras = (options.view ?? ['spawn', 'stage', 'seat', 'cover']).flatMap((viewName) =>
  createCameras(viewName, sceneDefinition, compiledScene.layout),
);
const columnCount = Math.ceil(Math.sqrt(cameras.length));
const width = Math.floor(SHEET_WIDTH / columnCount);
const views = cameras.map(({ position, target, fieldOfView = FIELD_OF_VIEW }) => ({
  position,
  target,
  fieldOfView,
  width,
  height: Math.floor(width / TILE_ASPECT_RATIO),
  usesDepth16: options.depth16,
}));
const tiles = await renderSceneViews(
  { ...sceneDefinition, ...compiledScene, showsLogos: true },
  views,
);
const sheet =
  tiles.length === 1 ? sharp(tiles[0]) : sharp(tiles, { join: { across: columnCount, shim: 4 } });
await sheet.toFile(options.output);
