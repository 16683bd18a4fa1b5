import { Box3, Vector3 } from 'three';
import { createSignGeometry } from './signGeometry.js';

const SIGN = { x: 0, y: 5, z: 10, yaw: 0, width: 8, height: 2 };

function measureSize(geometry) {
  return new Box3().setFromBufferAttribute(geometry.attributes.position).getSize(new Vector3());
}

test("fits a wide image to the sign's width", () => {
  expect(measureSize(createSignGeometry(SIGN, 16))).toMatchObject({ x: 8, y: 0.5 });
});

test("fits a square image to the sign's height", () => {
  expect(measureSize(createSignGeometry(SIGN, 1))).toMatchObject({ x: 2, y: 2 });
});

test("turns the image by the sign's yaw", () => {
  const geometry = createSignGeometry({ ...SIGN, yaw: Math.PI / 2 }, 4);

  expect(geometry.attributes.normal.getX(0)).toBeCloseTo(1);
});

test('places every vertex of a curved sign on its cylinder', () => {
  const positions = createSignGeometry({ ...SIGN, curveRadius: 10 }, 4).attributes.position;

  for (let index = 0; index < positions.count; index++) {
    expect(Math.hypot(positions.getX(index), positions.getZ(index))).toBeCloseTo(10);
  }
});
