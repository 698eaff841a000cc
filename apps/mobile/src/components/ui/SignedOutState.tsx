import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface SignedOutStateProps {
  icon: IconName;
  title: string;
  /** What the user gains by signing in. */
  message: string;
}

export function SignedOutState(props: SignedOutStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
