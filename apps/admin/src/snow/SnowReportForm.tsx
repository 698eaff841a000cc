import { snowReportInputSchema } from '@traccia/domain/operators';
import { addDays, format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { DateInput, NumberInput } from 'react-admin';
import { useServerTime } from '../api/useServerTime';
import { FormPage, useIsNewRecord } from '../components/FormPage';
import { FormSection, InputRow } from '../components/FormSection';
import { ParentInput } from '../components/parents';
import { RowListInput } from '../components/RowListInput';

const DEFAULT_VALUES = { forecast: [] };

export function SnowReportForm(): ReactElement {
  const isNew = useIsNewRecord();
  const t = useServerTime();
  return (
    <FormPage
      noun="snow report"
      description="Publishing replaces the resort's report and dates it now."
      schema={snowReportInputSchema}
      defaultValues={DEFAULT_VALUES}
      saveLabel="Publish"
      deleteWarning="Skiers will see that the resort has no snow report."
    >
      <FormSection title="On the ground">
        <ParentInput source="resortId" readOnly={!isNew} isRequired />
        <InputRow>
          <NumberInput source="baseCm" label="Base (cm)" />
          <NumberInput source="summitCm" label="Summit (cm)" />
          <NumberInput source="fresh24hCm" label="Last 24 hours (cm)" />
        </InputRow>
      </FormSection>
      <FormSection title="Forecast snowfall">
        <RowListInput
          source="forecast"
          noun="day"
          createRow={(lastRow) => ({
            date: format(lastRow?.date ? addDays(parseISO(lastRow.date), 1) : t, 'yyyy-MM-dd'),
            snowCm: 0,
          })}
          renderRow={(row) => (
            <InputRow>
              <DateInput source={`${row}.date`} label="Date" helperText={false} />
              <NumberInput source={`${row}.snowCm`} label="Snowfall (cm)" helperText={false} />
            </InputRow>
          )}
        />
      </FormSection>
    </FormPage>
  );
}
