import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { AuthRequest, AuthVerification } from '@traccia/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../useBackButton';
import { useErrorMessage } from '../useErrorMessage';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface SignIn {
  /** The latest request that the server accepted. */
  request: AuthRequest | null;
  isCodeStep: boolean;
  isResending: boolean;
  requestCode(request: AuthRequest): Promise<void>;
  resendCode(request: AuthRequest): void;
  verifyCode(verification: AuthVerification): Promise<void>;
  goBack(): void;
}

export function useSignIn(): SignIn {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [request, setRequest] = useState<AuthRequest | null>(null);
  const [isCodeStep, setIsCodeStep] = useState(false);
  useBackButton(() => setIsCodeStep(false), useIsFocused() && isCodeStep);

  const resend = useMutation({
    mutationFn: (sameRequest: AuthRequest) => account.requestCode(sameRequest),
    onSuccess: () => showToast(t('account.codeResent')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return {
    request,
    isCodeStep,
    isResending: resend.isPending,
    resendCode: resend.mutate,
    requestCode: async (newRequest) => {
      await account.requestCode(newRequest);
      setRequest(newRequest);
      setIsCodeStep(true);
    },
    verifyCode: async (verification) => {
      await account.verifyCode(verification);
      if (navigation.isFocused()) navigation.goBack();
    },
    goBack: () => (isCodeStep ? setIsCodeStep(false) : navigation.goBack()),
  };
}
