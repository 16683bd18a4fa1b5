import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Returns functions that show a short message above every screen and sheet.
 *
 * @returns {{
 *   showToast: (message: string, options?: { tone?: 'info' | 'success' | 'error' }) => void,
 *   showError: (error: Error) => void,
 * }}
 */
export function useToast() {
  return useContext(ToastContext);
}
