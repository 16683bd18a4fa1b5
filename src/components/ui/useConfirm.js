import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns a function that asks a question in a sheet and resolves to whether the user confirmed.
 *
 * @returns {(question: { title: string, message?: string, content?: import('react').ReactNode,
 *   confirmLabel: string, cancelLabel?: string, destructive?: boolean }) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
