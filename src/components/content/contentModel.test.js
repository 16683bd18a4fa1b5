import {
  AnimationClip,
  BoxGeometry,
  Group,
  Mesh,
  MeshStandardMaterial,
  Texture,
  VectorKeyframeTrack,
} from 'three';
import { createContentModel } from './contentModel.js';

function createScene(material) {
  return new Group().add(new Mesh(new BoxGeometry(), material));
}

test('loops the first animation', () => {
  const clip = new AnimationClip('rise', 2, [
    new VectorKeyframeTrack('.position', [0, 2], [0, 0, 0, 0, 4, 0]),
  ]);
  const model = createContentModel({ scene: createScene(), animations: [clip] });

  model.setTime(2.5);

  expect(model.root.position.y).toBe(1);
});

test('marks a cloned file texture for upload by expo-gl', () => {
  const texture = new Texture({ data: { localUri: 'file:///cache/texture.png' } });

  createContentModel({
    scene: createScene(new MeshStandardMaterial({ map: texture })),
    animations: [],
  });

  expect(texture.isDataTexture).toBe(true);
});
