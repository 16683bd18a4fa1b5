import { Path, Vector2 } from 'three';
import { BRASS } from '../../../furniture/finishes.js';
import { Shading } from '../../builder/styles.js';
import { getArchPoints } from '../../kit/architecture.js';
import { createGrid } from '../../kit/geometry.js';
import { addNeonTube } from '../../kit/glow.js';
import { WARM_LIGHT } from '../../kit/palette.js';
import { addBox } from '../../kit/primitives.js';
import { multiplyColor, sampleGradient } from '../../math/colors.js';
import { SIDES } from '../../math/points.js';
import { computeSmoothstep, createRange } from '../../math/scalars.js';
import { addSconce } from '../wallFixtures.js';
import { addFlutedPanel } from '../walls.js';
import { PANEL_COLOR, PROSCENIUM, ROOM } from './dimensions.js';

/** Nested timber shells that widen from the proscenium. Each ends at the next one's `z`. */
const SHELLS = [
  PROSCENIUM,
  { width: 16.6, height: 10.5, z: -12.3 },
  { width: 18.2, height: 11.2, z: -10, wainscotHeight: 1.5 },
  { width: 19.6, height: 11.9, z: -6.8, wainscotHeight: 1.9 },
  { width: 20.6, height: 12.5, z: -2.8, wainscotHeight: 2.3 },
  { width: 21.3, height: 13, z: 1.6, wainscotHeight: 2.7 },
  { width: ROOM.width, height: ROOM.height, z: 6.2, wainscotHeight: 2.7 },
];

/** Behind the back wall, so that no gap opens between them. */
const VAULT_END_Z = ROOM.depth / 2 + 0.2;
const BOARD_COUNT = 120;
const BOARD_ROW_FRACTIONS = [0, 0.12, 0.35, 0.65, 1];

/** The light of the cove at a shell's stage end, by fraction of the shell's depth. */
const COVE_GRADIENT = [
  [0, '#ffe0a8'],
  [0.12, '#eeae66'],
  [0.35, '#bb7442'],
  [0.65, '#854c38'],
  [1, '#5e3638'],
];
const STEP_COLOR = '#452838';

function getShellOutline({ width, height }) {
  return getArchPoints({ width, height, cornerRadius: height - 5.6, cornerSegmentCount: 12 });
}

function getBoardEdges(shell) {
  return new Path(getShellOutline(shell).map((point) => new Vector2(...point))).getSpacedPoints(
    BOARD_COUNT,
  );
}

function addShellBoards(builder, shell, depth) {
  const edges = getBoardEdges(shell);
  for (const index of createRange(BOARD_COUNT)) {
    const brightness = builder.random.getNumber(0.88, 1) - (index % 2) * 0.1;
    const board = createGrid(1, BOARD_ROW_FRACTIONS.length - 1, ({ column, row }) => [
      ...edges[index + column],
      shell.z + BOARD_ROW_FRACTIONS[row] * depth,
    ]);
    builder.addGeometry(board, {
      color: ({ position }) =>
        multiplyColor(
          sampleGradient(COVE_GRADIENT, (position.z - shell.z) / depth),
          brightness * (0.55 + 0.45 * computeSmoothstep(0, 4.5, position.y)),
        ),
      shading: Shading.PRELIT,
    });
  }
}

/** Adds the face between two shells, and the light strip along its outer edge. */
function addCove(builder, innerShell, shell) {
  const outlines = [shell, innerShell].map(getShellOutline);
  const step = createGrid(outlines[0].length - 1, 1, ({ column, row }) => [
    ...outlines[row][column],
    shell.z,
  ]);
  builder.addGeometry(step, {
    color: ({ index }) => (index < outlines[0].length ? COVE_GRADIENT[2][1] : STEP_COLOR),
    shading: Shading.PRELIT,
  });
  const points = getShellOutline({ width: shell.width - 0.16, height: shell.height - 0.08 }).map(
    ([x, y]) => [x, y, shell.z + 0.12],
  );
  addNeonTube(builder, { points, color: '#ffcf8c', radius: 0.06, halfWidth: 0.6, alpha: 0.55 });
  for (const side of SIDES) {
    builder.addPointLight({
      position: [side * (shell.width / 2 - 0.6), 3, shell.z + 0.7],
      color: WARM_LIGHT,
      intensity: 3,
      range: 6,
      castsShadows: false,
    });
  }
}

function addWainscot(wall, width, height) {
  addFlutedPanel(wall, { z: 0.1, width, height, fluteWidth: 0.3, rowCount: 3, color: PANEL_COLOR });
  addBox(wall, {
    position: [0, height, 0.08],
    size: [width, 0.06, 0.2],
    cellSize: 2,
    color: BRASS,
  });
  addSconce(wall, { position: [0, height + 3.3, 0], height: 1.2, intensity: 0 });
}

export function addVault(builder) {
  SHELLS.forEach((shell, index) => {
    const depth = (SHELLS[index + 1]?.z ?? VAULT_END_Z) - shell.z;
    addShellBoards(builder, shell, depth);
    if (index > 0) addCove(builder, SHELLS[index - 1], shell);

    const width = (ROOM.width - shell.width) / 2 + 0.2;
    for (const side of SIDES) {
      const shape = {
        type: 'box',
        x: (side * (ROOM.width - width)) / 2,
        z: shell.z + depth / 2,
        width,
        depth,
      };
      builder.layout.addObstacle({ shape, height: ROOM.height });
      const wall = builder.createChild({
        position: [(side * shell.width) / 2, 0, shape.z],
        yaw: -side * 90,
      });
      if (shell.wainscotHeight) addWainscot(wall, depth, shell.wainscotHeight);
    }
  });
}
