import { resortInputSchema } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { FormPage, useIsNewRecord } from '../components/FormPage';
import { FormSection, InputRow } from '../components/FormSection';
import { TextListInput } from '../components/inputs';

const DEFAULT_VALUES = {
  otherNames: [],
  country: 'IT',
  baseAltM: null,
  summitAltM: null,
  timeZone: 'Europe/Rome',
  avalancheRegionIds: [],
};

export function ResortForm(): ReactElement {
  const isNew = useIsNewRecord();
  return (
    <FormPage
      noun="resort"
      schema={resortInputSchema}
      defaultValues={DEFAULT_VALUES}
      deleteWarning="Its trail map, reports, cameras and rental shops are deleted too."
    >
      <FormSection title="Name">
        <InputRow>
          <TextInput source="name" label="Name" />
          <TextInput
            source="id"
            label="Id"
            readOnly={!isNew}
            helperText="Used by feeds and links, like val-gardena. It cannot change."
          />
        </InputRow>
        <TextListInput
          source="otherNames"
          label="Other names"
          helperText="Search finds the resort by these too. Press Enter after each one."
        />
      </FormSection>
      <FormSection title="Place">
        <InputRow>
          <TextInput source="valley" label="Valley" />
          <TextInput source="country" label="Country code" />
          <TextInput source="timeZone" label="Time zone" />
        </InputRow>
        <InputRow>
          <NumberInput source="lat" label="Latitude" />
          <NumberInput source="lon" label="Longitude" />
          <NumberInput source="baseAltM" label="Base (m)" />
          <NumberInput source="summitAltM" label="Summit (m)" />
        </InputRow>
      </FormSection>
      <FormSection
        title="Avalanche regions"
        hint="Skiers see the most dangerous bulletin that is valid in any of these regions."
      >
        <TextListInput
          source="avalancheRegionIds"
          label="EAWS region ids"
          helperText="Like IT-32-BZ-19. Press Enter after each one."
        />
      </FormSection>
    </FormPage>
  );
}
