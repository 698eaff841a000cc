import {
  compassDirectionSchema,
  dangerLevelSchema,
  type ElevationBound,
} from '@traccia/domain/conditions';
import { bulletinInputSchema, type OperatorBulletin } from '@traccia/domain/operators';
import { addHours, startOfMinute } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { AutocompleteArrayInput, SelectArrayInput, TextInput } from 'react-admin';
import { useServerTime } from '../api/useServerTime';
import { FormPage } from '../components/FormPage';
import { FormSection, InputRow } from '../components/FormSection';
import { ChoiceInput, createChoices, TimeInput } from '../components/inputs';
import { RowListInput } from '../components/RowListInput';
import { DANGER_LABELS, PERIOD_LABELS, PROBLEM_LABELS } from './labels';
import { OfficialBulletin } from './OfficialBulletin';
import { useRegions } from './useRegions';

const DEFAULT_VALIDITY_HOURS = 24;
const WHOLE_DAY_AT_ANY_ELEVATION = { lowerBound: null, upperBound: null, period: 'allDay' };
const DANGER_CHOICES = [...dangerLevelSchema.values].map((id) => ({ id, name: DANGER_LABELS[id] }));
const ASPECT_CHOICES = compassDirectionSchema.options.map((id) => ({ id, name: id }));

/** Text that is not a number stays as typed, so that the schema accepts or reports it. */
function parseBound(text: string): ElevationBound | string {
  return /^\d+$/.test(text) ? Number(text) : text.toLowerCase() || null;
}

function ScopeInputs({ row }: { row: string }): ReactElement {
  const boundProps = { parse: parseBound, placeholder: '2200 or treeline', helperText: false };
  return (
    <>
      <TextInput source={`${row}.lowerBound`} label="Above (m)" {...boundProps} />
      <TextInput source={`${row}.upperBound`} label="Below (m)" {...boundProps} />
      <ChoiceInput
        source={`${row}.period`}
        label="Time of day"
        choices={createChoices(PERIOD_LABELS)}
      />
    </>
  );
}

function ProblemInputs({ row }: { row: string }): ReactElement {
  return (
    <>
      <InputRow>
        <ChoiceInput
          source={`${row}.type`}
          label="Problem"
          choices={createChoices(PROBLEM_LABELS)}
        />
        <SelectArrayInput
          source={`${row}.aspects`}
          label="Aspects"
          choices={ASPECT_CHOICES}
          helperText={false}
        />
      </InputRow>
      <InputRow>
        <ScopeInputs row={row} />
      </InputRow>
    </>
  );
}

export function BulletinForm(): ReactElement {
  const regionChoices = [...useRegions()].map(([id, resortNames]) => ({
    id,
    name: `${resortNames.join(', ')} (${id})`,
  }));
  const t = useServerTime();
  // New default values would reset the form, so they are fixed when it opens.
  const [defaultValues] = useState(() => ({
    regionIds: [],
    ratings: [WHOLE_DAY_AT_ANY_ELEVATION],
    problems: [],
    sourceUrl: null,
    validFrom: startOfMinute(t).toISOString(),
    validUntil: addHours(startOfMinute(t), DEFAULT_VALIDITY_HOURS).toISOString(),
  }));

  return (
    <FormPage
      noun="bulletin"
      schema={bulletinInputSchema}
      defaultValues={defaultValues}
      saveLabel="Publish"
      deleteWarning="Skiers in its regions will no longer see it."
      renderReadOnly={(record) =>
        record.isFromFeed ? <OfficialBulletin bulletin={record as OperatorBulletin} /> : null
      }
    >
      <FormSection title="Where and when" hint="Times are in your computer's time zone.">
        <AutocompleteArrayInput
          source="regionIds"
          label="Regions"
          choices={regionChoices}
          helperText="A resort that is missing here needs its avalanche regions set under Resorts."
        />
        <InputRow>
          <TimeInput source="validFrom" label="Valid from" />
          <TimeInput source="validUntil" label="Valid until" />
        </InputRow>
      </FormSection>
      <FormSection title="Danger" hint="The highest rating is the bulletin's level.">
        <RowListInput
          source="ratings"
          noun="rating"
          createRow={() => WHOLE_DAY_AT_ANY_ELEVATION}
          renderRow={(row) => (
            <InputRow>
              <ChoiceInput source={`${row}.dangerLevel`} label="Level" choices={DANGER_CHOICES} />
              <ScopeInputs row={row} />
            </InputRow>
          )}
        />
      </FormSection>
      <FormSection title="Wording" hint="Skiers see it as plain text, exactly as written.">
        <TextInput source="headline" label="Headline" />
        <TextInput source="text" label="Text" multiline minRows={4} />
        <InputRow>
          <TextInput source="sourceName" label="Source" />
          <TextInput source="sourceUrl" label="Source link" type="url" helperText="Optional" />
        </InputRow>
      </FormSection>
      <FormSection title="Avalanche problems" hint="Optional">
        <RowListInput
          source="problems"
          noun="problem"
          createRow={() => ({ ...WHOLE_DAY_AT_ANY_ELEVATION, aspects: [] })}
          renderRow={(row) => <ProblemInputs row={row} />}
        />
      </FormSection>
    </FormPage>
  );
}
