import {
  countryCodeSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type AuthRequest,
} from '@traccia/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useWindowSize } from '../../hooks/useWindowSize';
import { spacing } from '../../theme';
import { MountainIllustration, Notice, ScrollContent, SegmentedControl, Text } from '../ui';
import { AccountField } from './AccountField';
import { CountryField } from './CountryField';
import { SubmitBar } from './SubmitBar';

const DEFAULT_COUNTRY_CODE = 'IT';

interface CodeRequestFormProps {
  /** The earlier request, when the user comes back from the code step. */
  initialRequest: AuthRequest | null;
  onSubmit(request: AuthRequest): Promise<void>;
}

export function CodeRequestForm({ initialRequest, onSubmit }: CodeRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const isWindowShort = useWindowSize().isShort;
  const { language } = useFormatters();
  const { device } = useServices().platform;
  const [mode, setMode] = useState(initialRequest?.email ? 'signUp' : 'signIn');
  const isSignUp = mode === 'signUp';
  const countryCode = countryCodeSchema.catch(DEFAULT_COUNTRY_CODE).parse(device.getRegionCode());

  const form = useAccountForm<AuthRequest>(
    isSignUp ? signUpRequestSchema : signInRequestSchema.strip(),
    { username: '', email: '', countryCode, language, ...initialRequest },
    onSubmit,
  );
  const fieldProps = { control: form.control, onSubmit: form.submit };

  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <SegmentedControl
          label={t('account.modeLabel')}
          value={mode}
          onChange={setMode}
          options={[
            { value: 'signIn', label: t('account.haveAccount') },
            { value: 'signUp', label: t('account.createAccount') },
          ]}
        />
        <AccountField
          {...fieldProps}
          name="username"
          hint={t(isSignUp ? 'account.usernameHint' : 'account.intro')}
        />
        {isSignUp && <AccountField {...fieldProps} name="email" hint={t('account.emailHint')} />}
        {isSignUp && <CountryField control={form.control} name="countryCode" />}
        <Notice tone="primary" icon="apps-outline" message={t('account.relatedApps')} />
        {!isSignUp && (
          <View style={styles.benefits}>
            {!isWindowShort && <MountainIllustration width={240} />}
            <Text color="onSurfaceVariant" align="center">
              {t('account.benefits')}
            </Text>
          </View>
        )}
      </ScrollContent>
      <SubmitBar label={t('account.sendCode')} form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  benefits: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
