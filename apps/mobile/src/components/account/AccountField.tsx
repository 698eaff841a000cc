import { AUTH_CODE_LENGTH } from '@traccia/domain/accounts';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { fontFamilies } from '../../theme';
import { TextField } from '../ui';

const INPUT_PROPS = {
  username: { autoComplete: 'username' },
  email: { autoComplete: 'email', inputMode: 'email' },
  code: {
    autoComplete: 'one-time-code',
    inputMode: 'numeric',
    autoFocus: true,
    maxLength: AUTH_CODE_LENGTH,
    style: {
      fontFamily: fontFamilies.figure,
      fontSize: 36,
      letterSpacing: 10,
      textAlign: 'center',
      minHeight: 68,
    },
  },
} satisfies Record<string, TextInputProps>;

interface AccountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: keyof typeof INPUT_PROPS & Path<Values>;
  hint?: string;
  onSubmit(): void;
}

export function AccountField<Values extends FieldValues>({
  control,
  name,
  hint,
  onSubmit,
}: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const fieldName: keyof typeof INPUT_PROPS = name;
  const { error } = fieldState;
  return (
    <TextField
      {...INPUT_PROPS[fieldName]}
      ref={ref}
      label={t(`account.${fieldName}`)}
      hint={hint}
      error={error && (error.type === 'server' ? error.message : t(`account.errors.${fieldName}`))}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
