import {
  authVerificationSchema,
  type AuthRequest,
  type AuthVerification,
} from '@traccia/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { spacing } from '../../theme';
import { Button, ScrollContent, Text, TintedIcon } from '../ui';
import { AccountField } from './AccountField';
import { SubmitBar } from './SubmitBar';

interface CodeFormProps {
  request: AuthRequest;
  isResending: boolean;
  onResend(): void;
  onSubmit(verification: AuthVerification): Promise<void>;
}

export function CodeForm({
  request,
  isResending,
  onResend,
  onSubmit,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { username, email } = request;
  const form = useAccountForm(authVerificationSchema, { username, code: '' }, onSubmit);
  return (
    <>
      <ScrollContent>
        <View style={styles.intro}>
          <TintedIcon name="mail" size={56} />
          <Text variant="subtitle" role="heading" align="center">
            {t('account.codeTitle')}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {email
              ? t('account.codeSentToAddress', { email })
              : t('account.codeSentToUser', { username })}
          </Text>
        </View>
        <AccountField control={form.control} name="code" onSubmit={form.submit} />
        <Button
          variant="text"
          label={t('account.resendCode')}
          isLoading={isResending}
          onPress={onResend}
        />
      </ScrollContent>
      <SubmitBar label={t('account.confirm')} form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
