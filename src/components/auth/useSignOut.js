import { useState } from 'react';
import { signOut, useCurrentUser } from '../../data/currentUser.js';
import { useConfirm } from '../ui/useConfirm.js';

const SIGN_OUT_QUESTION = {
  title: 'Sign out of Rotunda?',
  message: 'Drafts and saved places will be removed from this phone.',
  confirmLabel: 'Sign out',
  destructive: true,
};

export function useSignOut() {
  const confirm = useConfirm();
  const user = useCurrentUser();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    if (!(await confirm(SIGN_OUT_QUESTION))) return;
    setIsSigningOut(true);
    await signOut(user.id);
  }

  return { confirmSignOut, isSigningOut };
}
