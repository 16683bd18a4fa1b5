import { createSlice, original } from '@reduxjs/toolkit';

const MAX_UNDO_COUNT = 100;

/** `previewChanges` apply to the selected item during a gesture, and are not in the history. */
export function createEditorState(document) {
  return { document, undoStack: [], redoStack: [], selectedId: null, previewChanges: null };
}

function pushHistory(state) {
  state.undoStack = [...original(state).undoStack, original(state).document].slice(-MAX_UNDO_COUNT);
  state.redoStack = [];
}

function applyChanges(state, target, changes) {
  if (!target || Object.entries(changes).every(([field, value]) => target[field] === value)) return;
  pushHistory(state);
  Object.assign(target, changes);
}

function findSelectedItem({ document, selectedId }) {
  return document.items.find(({ id }) => id === selectedId);
}

function restoreDocument(state, sourceStack, targetStack) {
  if (sourceStack.length === 0) return;
  targetStack.push(state.document);
  state.document = sourceStack.pop();
}

export const { reducer: editorReducer, actions: editorActions } = createSlice({
  name: 'editor',
  initialState: null,
  reducers: {
    selectItem(state, { payload: itemId }) {
      state.selectedId = itemId;
    },
    addItem(state, { payload: item }) {
      pushHistory(state);
      state.document.items.push(item);
      state.selectedId = item.id;
    },
    updateSelectedItem(state, { payload: changes }) {
      applyChanges(state, findSelectedItem(state), changes);
    },
    removeSelectedItem(state) {
      pushHistory(state);
      state.document.items = state.document.items.filter(({ id }) => id !== state.selectedId);
      state.selectedId = null;
    },
    previewItem(state, { payload: changes }) {
      state.previewChanges = Object.assign(state.previewChanges ?? {}, changes);
    },
    commitPreview(state) {
      applyChanges(state, findSelectedItem(state), state.previewChanges ?? {});
      state.previewChanges = null;
    },
    updateDocument(state, { payload: changes }) {
      applyChanges(state, state.document, changes);
    },
    undoChange: (state) => restoreDocument(state, state.undoStack, state.redoStack),
    redoChange: (state) => restoreDocument(state, state.redoStack, state.undoStack),
  },
});

/** The document as the scene shows it. */
export function applyPreview({ document, selectedId, previewChanges }) {
  if (!previewChanges) return document;
  const items = document.items.map((item) =>
    item.id === selectedId ? { ...item, ...previewChanges } : item,
  );
  return { ...document, items };
}
