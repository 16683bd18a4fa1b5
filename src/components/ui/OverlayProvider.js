import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { getErrorMessage } from '../../data/apiError.js';
import { ConfirmSheet } from './ConfirmSheet.js';
import { playHaptic } from './haptics.js';
import { SheetHost } from './SheetHost.js';
import { Toast } from './Toast.js';
import { ConfirmContext } from './useConfirm.js';
import { ToastContext } from './useToast.js';

const TOAST_DURATION_MS = 4000;

/** Provides the root SheetHost, `useConfirm` and `useToast`. */
export function OverlayProvider({ children }) {
  const { question, askQuestion, answerQuestion } = useQuestionState();
  const { toast, toastActions } = useToastState();
  return (
    <ToastContext value={toastActions}>
      <ConfirmContext value={askQuestion}>
        <SheetHost>
          {children}
          <ConfirmSheet question={question} onAnswer={answerQuestion} />
        </SheetHost>
        {toast && <Toast key={toast.message} {...toast} />}
      </ConfirmContext>
    </ToastContext>
  );
}

function useQuestionState() {
  const [question, setQuestion] = useState(null);
  const resolveAnswer = useRef(null);

  const askQuestion = useCallback((nextQuestion) => {
    // A new question cancels an unanswered one.
    resolveAnswer.current?.(false);
    setQuestion(nextQuestion);
    return new Promise((resolve) => {
      resolveAnswer.current = resolve;
    });
  }, []);

  function answerQuestion(isConfirmed) {
    setQuestion(null);
    resolveAnswer.current(isConfirmed);
  }

  return { question, askQuestion, answerQuestion };
}

function useToastState() {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    if (toast.tone === 'error') playHaptic('error');
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const toastActions = useMemo(
    () => ({
      showToast: (message, { tone = 'info' } = {}) => setToast({ message, tone }),
      showError: (error) => setToast({ message: getErrorMessage(error), tone: 'error' }),
    }),
    [],
  );

  return { toast, toastActions };
}
