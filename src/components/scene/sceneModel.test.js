import { BufferGeometry, Group, Mesh, MeshBasicMaterial, ShaderLib, Texture } from 'three';
import { RENDER_ORDER } from './renderSettings.js';
import { createSceneModel } from './sceneModel.js';

const LAYOUT = { lighting: { fog: { color: '#ffffff', near: 45, far: 330 } } };

function createLayerModel(layerName, materialProperties) {
  const material = new MeshBasicMaterial({ name: layerName, ...materialProperties });
  const mesh = Object.assign(new Mesh(new BufferGeometry(), material), {
    name: `${layerName}Mesh`,
  });
  return { mesh, material, model: createSceneModel({ scene: new Group().add(mesh) }, LAYOUT) };
}

function compileShader(material) {
  const shader = { uniforms: {}, vertexShader: ShaderLib.basic.vertexShader };
  material.onBeforeCompile(shader);
  return shader;
}

test('draws the ground before marks on the floor', () => {
  const { mesh } = createLayerModel('ground');

  expect(mesh.renderOrder).toBeLessThan(RENDER_ORDER.floorMark);
});

test('setAccentColor tints the accent layer', () => {
  const { model, material } = createLayerModel('accent', { color: '#4900ff' });

  model.setAccentColor('#00a3a0');

  expect(material.color.getHexString()).toBe('00a3a0');
});

test("setAccentColor with null restores the scene's own colour", () => {
  const { model, material } = createLayerModel('accent', { color: '#4900ff' });
  model.setAccentColor('#00a3a0');

  model.setAccentColor(null);

  expect(material.color.getHexString()).toBe('4900ff');
});

test('update passes the time to the shader of a moving layer', () => {
  const { model, material } = createLayerModel('animated');
  const shader = compileShader(material);

  model.update(12.5);

  expect(shader.uniforms.timeSeconds.value).toBe(12.5);
});

test.each(['attribute vec4 _motion', 'transformed += _pivot.xyz', 'gl_Position.z = min('])(
  'inserts "%s" into the vertex shader of the installed three.js',
  (expectedCode) => {
    const { material } = createLayerModel('glow');

    expect(compileShader(material).vertexShader).toContain(expectedCode);
  },
);

test('marks a lightmap that is a local file as a data texture, for expo-gl', () => {
  const map = new Texture({ data: { localUri: 'file:///cache/lightmap.jpg' } });

  createLayerModel('ground', { map });

  expect(map.isDataTexture).toBe(true);
});

test('dispose releases the geometry, the material and the lightmap', () => {
  const { model, mesh, material } = createLayerModel('ground', { map: new Texture() });
  const handleDispose = jest.fn();
  for (const resource of [mesh.geometry, material, material.map]) {
    resource.addEventListener('dispose', handleDispose);
  }

  model.dispose();

  expect(handleDispose).toHaveBeenCalledTimes(3);
});
