import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../components/account/CodeForm';
import { CodeRequestForm } from '../components/account/CodeRequestForm';
import { Screen, StackHeader } from '../components/ui';
import { useSignIn } from '../hooks/account/useSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { request } = signIn;
  return (
    <Screen>
      <StackHeader title={t('account.signIn')} onBack={signIn.goBack} />
      {signIn.isCodeStep && request ? (
        <CodeForm
          request={request}
          isResending={signIn.isResending}
          onResend={() => signIn.resendCode(request)}
          onSubmit={signIn.verifyCode}
        />
      ) : (
        <CodeRequestForm initialRequest={request} onSubmit={signIn.requestCode} />
      )}
    </Screen>
  );
}
