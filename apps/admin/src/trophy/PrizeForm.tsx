import { prizeInputSchema } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { FormPage } from '../components/FormPage';
import { FormSection, InputRow } from '../components/FormSection';
import { ChoiceInput, createChoices } from '../components/inputs';
import { ParentInput } from '../components/parents';
import { SCOPE_LABELS } from './labels';

const DEFAULT_VALUES = { scope: 'world', rankFrom: 1, rankTo: 1 };

export function PrizeForm(): ReactElement {
  return (
    <FormPage
      noun="prize"
      schema={prizeInputSchema}
      defaultValues={DEFAULT_VALUES}
      deleteWarning="It disappears from the Trophy and from the winners."
    >
      <FormSection title="Prize">
        <TextInput source="description" label="Description" />
        <InputRow>
          <TextInput source="sponsor" label="Sponsor" />
          <TextInput source="rulesUrl" label="Link to the rules" type="url" />
        </InputRow>
      </FormSection>
      <FormSection
        title="Who wins it"
        hint="A country or resort prize is given once in every country's or resort's ranking."
      >
        <ParentInput source="seasonId" isRequired />
        <InputRow>
          <ChoiceInput source="scope" label="Ranking" choices={createChoices(SCOPE_LABELS)} />
          <NumberInput source="rankFrom" label="From rank" />
          <NumberInput source="rankTo" label="To rank" />
        </InputRow>
      </FormSection>
    </FormPage>
  );
}
