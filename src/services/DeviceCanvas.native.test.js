import { create } from '@react-three/test-renderer';
import { AppState } from 'react-native';
import { ActiveStateRenderer } from './DeviceCanvas.js';

/** Returns the number of render calls that one frame causes in `appState`. */
async function countRenderCalls(appState) {
  AppState.currentState = appState;
  let canvasState;
  const renderer = await create(<ActiveStateRenderer />, {
    onCreated: (state) => {
      canvasState = state;
    },
  });
  const renderSpy = jest.spyOn(canvasState.gl, 'render').mockImplementation();
  canvasState.advance(0);
  await renderer.unmount();
  return renderSpy.mock.calls.length;
}

test('renders a frame exactly once while the app is active', async () => {
  expect(await countRenderCalls('active')).toBe(1);
});

test.each(['inactive', 'background'])('renders no frame in the %s state', async (appState) => {
  expect(await countRenderCalls(appState)).toBe(0);
});
