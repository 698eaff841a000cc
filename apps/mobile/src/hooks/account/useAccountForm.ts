import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getErrorCode } from '../../services/api/ApiError';
import { useErrorMessage } from '../useErrorMessage';

/** The field that each refusal is shown at. `null` is the whole form. */
const FIELD_BY_ERROR_CODE = {
  unknown_username: 'username',
  username_taken: 'username',
  email_taken: 'code',
  invalid_code: 'code',
  code_expired: 'code',
  too_many_attempts: 'code',
  mail_unavailable: null,
} as const;

function isAccountErrorCode(code: string | null): code is keyof typeof FIELD_BY_ERROR_CODE {
  return code !== null && code in FIELD_BY_ERROR_CODE;
}

interface AccountForm<Values extends FieldValues> {
  control: Control<Values>;
  /** A failure that belongs to no field. */
  formError: string | null;
  isDirty: boolean;
  isSubmitting: boolean;
  submit(): void;
}

/** A form that validates with the API's own schema and shows the API's refusals at their fields. */
export function useAccountForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  sendValues: (values: Values) => Promise<void>,
): AccountForm<Values> {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, formState, handleSubmit, setError } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [formError, setFormError] = useState<string | null>(null);

  const submit = handleSubmit(async (values) => {
    setFormError(null);
    try {
      await sendValues(values);
    } catch (error) {
      const code = getErrorCode(error);
      if (!isAccountErrorCode(code)) return setFormError(getErrorMessage(error));
      const field = FIELD_BY_ERROR_CODE[code];
      const message = t(`account.errors.${code}`);
      if (field === null || !(field in values)) return setFormError(message);
      setError(field as Path<Values>, { type: 'server', message });
    }
  });

  return {
    control,
    formError,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submit: () => void submit(),
  };
}
