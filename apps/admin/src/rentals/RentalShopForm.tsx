import { Box } from '@mui/material';
import { rentalShopInputSchema } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { CheckboxGroupInput, NumberInput, SelectArrayInput, TextInput } from 'react-admin';
import { FormPage } from '../components/FormPage';
import { FormSection, InputRow } from '../components/FormSection';
import { ChoiceInput, createChoices } from '../components/inputs';
import { ParentInput } from '../components/parents';
import { RowListInput } from '../components/RowListInput';
import {
  AGE_GROUP_LABELS,
  EQUIPMENT_LABELS,
  PRICE_BAND_CHOICES,
  SERVICE_LABELS,
  TIER_LABELS,
  WEEKDAY_CHOICES,
} from './labels';
import { PriceListInput } from './PriceListInput';

const EQUIPMENT_CHOICES = createChoices(EQUIPMENT_LABELS);
const DEFAULT_VALUES = {
  priceBand: 2,
  equipment: [],
  services: [],
  offers: [],
  openingHours: [],
  phone: null,
  website: null,
};

function OfferInputs({ row }: { row: string }): ReactElement {
  return (
    <>
      <Box
        display="grid"
        gridTemplateColumns={{ sm: '3fr 1fr 1fr' }}
        columnGap={1}
        alignItems="start"
      >
        <SelectArrayInput
          source={`${row}.equipment`}
          label="Equipment"
          choices={EQUIPMENT_CHOICES}
          helperText={false}
        />
        <ChoiceInput source={`${row}.tier`} label="Tier" choices={createChoices(TIER_LABELS)} />
        <ChoiceInput
          source={`${row}.ageGroup`}
          label="For"
          choices={createChoices(AGE_GROUP_LABELS)}
        />
      </Box>
      <PriceListInput source={`${row}.prices`} />
    </>
  );
}

function OpeningPeriodInputs({ row }: { row: string }): ReactElement {
  return (
    <InputRow>
      <ChoiceInput source={`${row}.weekday`} label="Day" choices={WEEKDAY_CHOICES} />
      <TextInput source={`${row}.opens`} label="Opens" placeholder="08:30" helperText={false} />
      <TextInput source={`${row}.closes`} label="Closes" placeholder="18:00" helperText={false} />
    </InputRow>
  );
}

export function RentalShopForm(): ReactElement {
  return (
    <FormPage
      noun="rental shop"
      schema={rentalShopInputSchema}
      defaultValues={DEFAULT_VALUES}
      deleteWarning="Its prices and hours are deleted too."
    >
      <FormSection title="Shop">
        <InputRow>
          <TextInput source="name" label="Name" />
          <ParentInput source="resortId" isRequired />
        </InputRow>
        <InputRow>
          <NumberInput source="lat" label="Latitude" />
          <NumberInput source="lon" label="Longitude" />
          <ChoiceInput source="priceBand" label="Price band" choices={PRICE_BAND_CHOICES} />
        </InputRow>
        <InputRow>
          <TextInput source="phone" label="Phone" type="tel" helperText="Optional" />
          <TextInput source="website" label="Website" type="url" helperText="Optional" />
        </InputRow>
        <CheckboxGroupInput source="equipment" label="In stock" choices={EQUIPMENT_CHOICES} />
        <CheckboxGroupInput
          source="services"
          label="Services"
          choices={createChoices(SERVICE_LABELS)}
        />
      </FormSection>
      <FormSection
        title="Offers"
        hint="One item or a set, with the total in euros for each rental length. Leave out the lengths that the shop does not list."
      >
        <RowListInput
          source="offers"
          noun="offer"
          createRow={() => ({ equipment: [], tier: 'standard', ageGroup: 'adult', prices: [] })}
          renderRow={(row) => <OfferInputs row={row} />}
        />
      </FormSection>
      <FormSection
        title="Opening hours"
        hint="In the resort's time. A day with a midday break has two periods, and a closed day has none."
      >
        <RowListInput
          source="openingHours"
          noun="period"
          createRow={(lastRow = { weekday: 0, opens: '08:30', closes: '18:00' }) => ({
            ...lastRow,
            weekday: (lastRow.weekday % 7) + 1,
          })}
          renderRow={(row) => <OpeningPeriodInputs row={row} />}
        />
      </FormSection>
    </FormPage>
  );
}
