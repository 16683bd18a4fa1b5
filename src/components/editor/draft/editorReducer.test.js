import { applyPreview, createEditorState, editorActions, editorReducer } from './editorReducer.js';

const {
  addItem,
  commitPreview,
  previewItem,
  redoChange,
  removeSelectedItem,
  undoChange,
  updateDocument,
  updateSelectedItem,
} = editorActions;
const CHAIR = { id: 'chair-1', kind: 'prop', x: 0, z: 0 };

function reduceActions(...actions) {
  return actions.reduce(editorReducer, createEditorState({ name: 'Studio', items: [] }));
}

test('undo restores a removed item', () => {
  const state = reduceActions(addItem(CHAIR), removeSelectedItem(), undoChange());

  expect(state.document.items).toEqual([CHAIR]);
});

test('redo repeats an undone change', () => {
  const state = reduceActions(updateDocument({ name: 'Hall' }), undoChange(), redoChange());

  expect(state.document.name).toBe('Hall');
});

test('a new change clears the redo stack', () => {
  const state = reduceActions(addItem(CHAIR), undoChange(), updateDocument({ name: 'Hall' }));

  expect(state.redoStack).toEqual([]);
});

test('a preview changes the scene and not the document', () => {
  const state = reduceActions(addItem(CHAIR), previewItem({ x: 2 }));

  expect([applyPreview(state).items[0].x, state.document.items[0].x]).toEqual([2, 0]);
});

test('a whole gesture is one undo step', () => {
  const gestureActions = [previewItem({ x: 1 }), previewItem({ z: 2 }), commitPreview()];

  const state = reduceActions(addItem(CHAIR), ...gestureActions, undoChange());

  expect(state.document.items).toEqual([CHAIR]);
});

test('an update with the same values adds no undo step', () => {
  const state = reduceActions(addItem(CHAIR), updateSelectedItem({ x: 0 }));

  expect(state.undoStack).toHaveLength(1);
});
