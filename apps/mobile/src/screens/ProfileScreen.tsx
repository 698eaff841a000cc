import { userSchema } from '@traccia/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountField } from '../components/account/AccountField';
import { CountryField } from '../components/account/CountryField';
import { SubmitBar } from '../components/account/SubmitBar';
import { Notice, Screen, ScrollContent, StackHeader, UnsavedChangesGuard } from '../components/ui';
import { useAccountForm } from '../hooks/account/useAccountForm';
import { useServices } from '../hooks/useServices';
import { useUser } from '../hooks/useUser';
import { spacing } from '../theme';

const profileFormSchema = userSchema.pick({ username: true, countryCode: true });

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const user = useUser();
  const [isSaved, setIsSaved] = useState(false);
  const form = useAccountForm(
    profileFormSchema,
    { username: user?.username, countryCode: user?.countryCode },
    async (values) => {
      await account.updateUser(values);
      setIsSaved(true);
    },
  );

  return (
    <Screen>
      <StackHeader title={t('settings.profile')} />
      <ScrollContent contentContainerStyle={{ gap: spacing.lg }}>
        <AccountField
          control={form.control}
          name="username"
          hint={t('account.usernameHint')}
          onSubmit={form.submit}
        />
        <CountryField control={form.control} name="countryCode" />
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message={t('settings.profileEmail', { email: user?.email })}
        />
      </ScrollContent>
      <SubmitBar label={t('common.save')} form={form} />
      <UnsavedChangesGuard hasChanges={form.isDirty} isFinished={isSaved} />
    </Screen>
  );
}
