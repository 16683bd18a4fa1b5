import { createContext, useContext } from 'react';

export const EditorContext = createContext(null);

/** @returns {ReturnType<typeof import('./draft/useEditorState.js').useEditorState>} */
export function useEditor() {
  return useContext(EditorContext);
}
