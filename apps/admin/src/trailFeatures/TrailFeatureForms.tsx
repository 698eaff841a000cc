import { liftInputSchema, slopeInputSchema } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { FormPage } from '../components/FormPage';
import { FormSection, InputRow } from '../components/FormSection';
import { ChoiceInput, createChoices } from '../components/inputs';
import { DIFFICULTY_LABELS, LIFT_TYPE_LABELS } from './labels';

const HINT = 'A later import updates the line on the map and keeps what you save here.';

export function LiftForm(): ReactElement {
  return (
    <FormPage noun="lift" schema={liftInputSchema}>
      <FormSection title="Lift" hint={HINT}>
        <InputRow>
          <TextInput source="name" label="Name" />
          <ChoiceInput source="type" label="Type" choices={createChoices(LIFT_TYPE_LABELS)} />
        </InputRow>
      </FormSection>
    </FormPage>
  );
}

export function SlopeForm(): ReactElement {
  return (
    <FormPage noun="slope" schema={slopeInputSchema}>
      <FormSection title="Slope" hint={HINT}>
        <InputRow>
          <TextInput source="name" label="Name" />
          <ChoiceInput
            source="difficulty"
            label="Difficulty"
            choices={createChoices(DIFFICULTY_LABELS)}
            format={(difficulty) => difficulty ?? 'unrated'}
            parse={(choice) => (choice === 'unrated' ? null : choice)}
          />
        </InputRow>
      </FormSection>
    </FormPage>
  );
}
