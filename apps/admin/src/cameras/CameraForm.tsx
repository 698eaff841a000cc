import { cameraInputSchema } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { FormPage } from '../components/FormPage';
import { FormSection, InputRow } from '../components/FormSection';
import { ParentInput } from '../components/parents';

const DEFAULT_VALUES = { altitudeM: null };

export function CameraForm(): ReactElement {
  return (
    <FormPage
      noun="camera"
      schema={cameraInputSchema}
      defaultValues={DEFAULT_VALUES}
      deleteWarning="It disappears from the app, and its feed is refused."
    >
      <FormSection title="Camera">
        <ParentInput source="resortId" isRequired />
        <InputRow>
          <TextInput source="name" label="Name" />
          <NumberInput source="altitudeM" label="Altitude (m)" helperText="Optional" />
        </InputRow>
        <TextInput
          source="imageUrl"
          label="Image address"
          type="url"
          helperText="A JPEG or PNG still. Use https, because phones block plain http."
        />
      </FormSection>
    </FormPage>
  );
}
