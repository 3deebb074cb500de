import { useState } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';

export default function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return isCodeSent ? (
    <CodeStep email={email} onChangeAddress={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentTo) => {
        setEmail(sentTo);
        setIsCodeSent(true);
      }}
    />
  );
}
