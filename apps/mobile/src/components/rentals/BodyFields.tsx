import {
  BODY_LIMITS,
  shoeSizeSystemSchema,
  type FootSizeUnit,
  type ProfileFormErrorCode,
} from '@traccia/domain/rentals';
import type { ComponentProps, ReactElement } from 'react';
import { Controller, useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProfileForm } from '../../hooks/rentals/useProfileForm';
import { useSetting } from '../../hooks/useSetting';
import { Row, SegmentedControl, TextField } from '../ui';
import { formatBodyHeight, formatBodyWeight } from './rentalText';

const FOOT_SIZE_UNITS: FootSizeUnit[] = [...shoeSizeSystemSchema.options, 'length'];
const MAX_INPUT_LENGTH = 16;
const EXAMPLE_BODY = { heightCm: 178, weightKg: 75 };

interface NumberFieldProps extends ComponentProps<typeof TextField> {
  form: ProfileForm;
  name: 'height' | 'heightInches' | 'weight' | 'footSize';
}

function NumberField({ form, name, ...props }: NumberFieldProps): ReactElement {
  return (
    <Controller
      control={form.control}
      name={name}
      // The inches are validated as part of the height, and the weight and foot against it.
      rules={{ deps: ['height', 'weight', 'footSize'] }}
      render={({ field }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          inputMode="decimal"
          maxLength={MAX_INPUT_LENGTH}
          {...props}
        />
      )}
    />
  );
}

/** Height, weight and foot size in the user's units, each with its error. */
export function BodyFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const units = useSetting('units');
  const { control } = form;
  const { errors } = useFormState({ control });
  const limits = BODY_LIMITS[useWatch({ control, name: 'ageGroup' })];
  const { field: footSizeUnit } = useController({
    control,
    name: 'footSizeUnit',
    rules: { deps: ['footSize'] },
  });
  const isMetric = units === 'metric';
  const isFootLength = footSizeUnit.value === 'length';
  const lengthUnit = isMetric ? 'cm' : 'in';

  function describeError(name: 'height' | 'weight'): string | undefined {
    const code = errors[name]?.message as ProfileFormErrorCode | undefined;
    const quantity = name === 'height' ? 'heightCm' : 'weightKg';
    const formatValue = name === 'height' ? formatBodyHeight : formatBodyWeight;
    return (
      code &&
      t(`rentals.form.errors.${name}.${code}`, {
        example: formatValue(EXAMPLE_BODY[quantity], units),
        min: formatValue(limits[quantity].min, units),
        max: formatValue(limits[quantity].max, units),
      })
    );
  }

  return (
    <>
      <Row align="flex-start">
        <NumberField
          form={form}
          name="height"
          label={t('rentals.form.height')}
          suffix={isMetric ? 'cm' : 'ft'}
          error={describeError('height')}
          containerStyle={styles.column}
        />
        {!isMetric && (
          <NumberField
            form={form}
            name="heightInches"
            label={t('rentals.form.heightInches')}
            suffix="in"
            containerStyle={styles.column}
          />
        )}
        <NumberField
          form={form}
          name="weight"
          label={t('rentals.form.weight')}
          suffix={isMetric ? 'kg' : 'lb'}
          error={describeError('weight')}
          containerStyle={styles.column}
        />
      </Row>
      <NumberField
        form={form}
        name="footSize"
        label={t(isFootLength ? 'rentals.form.footLength' : 'rentals.form.shoeSize')}
        suffix={isFootLength ? lengthUnit : t(`rentals.form.footSizeUnits.${footSizeUnit.value}`)}
        hint={t(isFootLength ? 'rentals.form.footLengthHint' : 'rentals.form.shoeSizeHint')}
        error={errors.footSize && t('rentals.form.errors.footSize')}
      />
      <SegmentedControl
        label={t('rentals.form.footSizeUnit')}
        options={FOOT_SIZE_UNITS.map((value) => ({
          value,
          label: t(`rentals.form.footSizeUnits.${value}`),
        }))}
        value={footSizeUnit.value}
        onChange={footSizeUnit.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
