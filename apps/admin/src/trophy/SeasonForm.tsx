import { trophySeasonInputSchema } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { FormPage } from '../components/FormPage';
import { FormSection, InputRow } from '../components/FormSection';
import { TimeInput } from '../components/inputs';

export function SeasonForm(): ReactElement {
  return (
    <FormPage
      noun="season"
      schema={trophySeasonInputSchema}
      deleteWarning="Its prizes are deleted too. A season in which skiers have pins cannot be deleted."
    >
      <FormSection
        title="Season"
        hint="Times are in your computer's time zone. New dates apply to days uploaded from now on, and pins already earned stay."
      >
        <TextInput source="name" label="Name" />
        <InputRow>
          <TimeInput source="startsAt" label="Starts" />
          <TimeInput source="endsAt" label="Ends" />
        </InputRow>
      </FormSection>
    </FormPage>
  );
}
