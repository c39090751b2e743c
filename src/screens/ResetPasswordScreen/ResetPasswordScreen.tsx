import {type ReactElement, useState} from 'react';

import {useCompleteSignIn} from '@/hooks/useCompleteSignIn';
import type {ScreenProps} from '@/navigation/routes';

import {NewPasswordForm} from './components/NewPasswordForm';
import {RequestCodeForm} from './components/RequestCodeForm';

export function ResetPasswordScreen({
  route: {params},
}: ScreenProps<'ResetPassword'>): ReactElement {
  const completeSignIn = useCompleteSignIn(params);
  const [email, setEmail] = useState(params.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return isCodeSent ? (
    <NewPasswordForm
      email={email}
      onChangeEmail={() => setIsCodeSent(false)}
      onSuccess={completeSignIn}
    />
  ) : (
    <RequestCodeForm
      initialEmail={email}
      onSuccess={recipient => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
