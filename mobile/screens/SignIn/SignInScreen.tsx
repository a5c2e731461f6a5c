import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  /** Null until a code has been sent. */
  const [resendAt, setResendAt] = useState<number | null>(null);
  const handleCodeSent = (resendDelayS: number) => setResendAt(Date.now() + resendDelayS * 1000);

  return resendAt === null ? (
    <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={handleCodeSent} />
  ) : (
    <CodeStep
      email={email.trim()}
      resendAt={resendAt}
      onCodeSent={handleCodeSent}
      onChangeEmail={() => setResendAt(null)}
    />
  );
}
