import { bindActionCreators } from '@reduxjs/toolkit';
import { positionItems, resolveLayout } from '@rotunda/protocol/draftLayout.js';
import { listContentIds } from '@rotunda/protocol/locationDrafts.js';
import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import { useMemo, useReducer } from 'react';
import { applyPreview, createEditorState, editorActions, editorReducer } from './editorReducer.js';
import { useAutosave } from './useAutosave.js';
import { useContentById } from './useContentById.js';

/** Owns the document, its history and the selection, and derives what the scene shows. */
export function useEditorState({ record, template, propsById }) {
  const [state, dispatch] = useReducer(editorReducer, record.document, createEditorState);
  const actions = useMemo(() => bindActionCreators(editorActions, dispatch), []);
  const { saver, saveState } = useAutosave(record, state.document);

  const contentById = useContentById(listContentIds(state.document));
  const resources = useMemo(
    () => ({ templateLayout: template.layout, propsById, contentById }),
    [template, propsById, contentById],
  );
  const templateArea = useMemo(() => createWalkableArea(template.layout), [template]);
  const document = useMemo(() => applyPreview(state), [state]);
  const layout = useMemo(() => resolveLayout(document, resources), [document, resources]);
  const positionedItems = useMemo(() => positionItems(document, resources), [document, resources]);

  return {
    ...actions,
    locationId: record.locationId,
    scope: record.scope,
    template,
    templateArea,
    resources,
    document,
    layout,
    positionedItems,
    /** One of `positionedItems`, or null. */
    selectedItem: positionedItems.find(({ id }) => id === state.selectedId) ?? null,
    canUndo: state.undoStack.length > 0,
    canRedo: state.redoStack.length > 0,
    saver,
    saveState,
  };
}
