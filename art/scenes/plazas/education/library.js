import { DECAL_STYLE, EMISSIVE_STYLE, Layer } from '../../builder/styles.js';
import { addColumn, getArchPoints } from '../../kit/architecture.js';
import { addPlatform, addSolidBox } from '../../kit/blocks.js';
import { createPolygon } from '../../kit/geometry.js';
import { WHITE } from '../../kit/palette.js';
import { addBox, addRectangle } from '../../kit/primitives.js';
import { mixColors, multiplyColor } from '../../math/colors.js';
import { SIDES } from '../../math/points.js';
import { computeSmoothstep, createSteps } from '../../math/scalars.js';
import { TERRACE_HEIGHT } from './dimensions.js';
import { SANDSTONE, WALL_COLOR } from './palette.js';
import { addDome, addTiledRoof } from './roofs.js';

const BASE_HEIGHT = 0.3;
const BOOK_COLORS = ['#e2654a', '#f0c060', '#3aa8a0', '#5a70d8', '#f0e2c8'];

function addBookcase(bookcase) {
  const { random } = bookcase;
  const outline = getArchPoints({ width: 1.9, height: 4.9, cornerSegmentCount: 4 });
  bookcase.addGeometry(createPolygon(outline.map(([x, y]) => [x, y, 0])), {
    color: ({ position }) =>
      mixColors('#4a2c22', '#ffca78', computeSmoothstep(2.1, 5.1, position.y)),
    ...EMISSIVE_STYLE,
  });
  for (const shelfY of createSteps(0.3, 2.7, 4)) {
    addRectangle(bookcase, {
      position: [0, shelfY - 0.04, 0.04],
      width: 1.9,
      height: 0.07,
      color: '#d79a5c',
      ...DECAL_STYLE,
    });
    for (const x of createSteps(-0.78, 0.78, 7)) {
      const height = random.getNumber(0.42, 0.62);
      const color = multiplyColor(random.pickItem(BOOK_COLORS), 0.7);
      addRectangle(bookcase, {
        position: [x, shelfY + height / 2, 0.04],
        width: 0.21,
        height,
        color,
        ...DECAL_STYLE,
      });
    }
  }
}

function addColonnade(library) {
  for (const x of createSteps(-18.85, 18.85, 14)) {
    const column =
      Math.abs(x) < 8
        ? { position: [x, BASE_HEIGHT, 2.6], height: 7, radius: 0.34 }
        : { position: [x, BASE_HEIGHT, 1.2], height: 5.4, radius: 0.26 };
    addColumn(library, { ...column, segmentCount: 8, shaftSegmentCount: 3 });
  }
  for (const x of createSteps(-13.8, 13.8, 7)) {
    library.addPointLight({ position: [x, 3.6, 0], color: '#ffc890', intensity: 2.4, range: 7 });
  }
}

function addRoofs(library) {
  for (const side of SIDES) {
    addBox(library, {
      position: [side * 14.3, 5.7, -0.5],
      size: [12, 0.8, 4.8],
      cellSize: 2,
      color: WHITE,
    });
    addBox(library, {
      position: [side * 14.4, 6.5, -2.6],
      size: [12.4, 0.22, 10.2],
      cellSize: 3,
      color: WHITE,
    });
    addTiledRoof(library, {
      position: [side * 14.3, 6.72, -2.6],
      width: 12,
      depth: 9.2,
      height: 1.9,
    });
  }
  addBox(library, { position: [0, 6.4, -5], size: [16.4, 0.9, 5], cellSize: 3, color: WALL_COLOR });
  addBox(library, { position: [0, 7.3, -2.2], size: [16.8, 1.5, 11.4], cellSize: 2, color: WHITE });
  addBox(library, {
    position: [0, 8.8, -2.2],
    size: [17.4, 0.28, 11.9],
    cellSize: 3,
    color: WHITE,
  });
  addDome(library.createChild({ position: [0, 9.08, -2.4] }), { ribCount: 16 });
  library.layout.addSign({
    role: 'title',
    position: [0, 8, 3.62],
    width: 14,
    height: 1.2,
    textColor: '#12306a',
  });
}

/** Adds the library on its terrace, facing +Z. */
export function addLibrary(builder) {
  // The terrace is in the decal layer because its top is nearly coplanar with the embankment's.
  addSolidBox(builder, {
    position: [0, 0, -2.1],
    size: [46, TERRACE_HEIGHT, 13.8],
    cellSize: 3.5,
    color: SANDSTONE,
    layer: Layer.DECAL,
  });
  builder.layout.addSurface({
    shape: { type: 'box', z: 1.2, width: 45.4, depth: 7.2 },
    y: TERRACE_HEIGHT,
  });

  const library = builder.createChild({ position: [0, TERRACE_HEIGHT, 0] });
  addPlatform(library, { size: [40, BASE_HEIGHT, 5], cellSize: 2.5, color: SANDSTONE });
  addPlatform(library, {
    position: [0, 0, 3.04],
    size: [17, BASE_HEIGHT, 1.1],
    cellSize: 2,
    color: SANDSTONE,
  });
  addSolidBox(library, {
    position: [0, BASE_HEIGHT, -5],
    size: [39, 6.1, 5],
    cellSize: 2.5,
    color: WALL_COLOR,
  });
  for (const x of createSteps(-17.4, 17.4, 13)) {
    addBookcase(library.createChild({ position: [x, BASE_HEIGHT, -2.28] }));
  }
  addColonnade(library);
  addRoofs(library);
}
