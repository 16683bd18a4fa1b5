import { useState } from 'react';
import { useDeletionRequestedToast } from '../components/accountStatus/useDeletionRequest.js';
import { CodeStep } from '../components/auth/CodeStep.js';
import { EmailStep } from '../components/auth/EmailStep.js';
import { SignInFrame } from '../components/auth/SignInFrame.js';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useDeletionRequestedToast();

  function handleCodeSent(recipientEmail) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return (
    <SignInFrame>
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </SignInFrame>
  );
}
