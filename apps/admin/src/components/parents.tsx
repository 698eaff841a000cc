import type { ReactElement } from 'react';
import { AutocompleteInput, ReferenceField, ReferenceInput, SearchInput } from 'react-admin';

/**
 * The records that others belong to, by the name of the field that refers to them. `sort` orders
 * the choices, and the first record by `defaultSort` is the one that a scoped list opens with.
 */
export const PARENTS = {
  resortId: {
    resource: 'resorts',
    noun: 'resort',
    label: 'Resort',
    sort: { field: 'name', order: 'ASC' },
    defaultSort: { field: 'hasTrailMap', order: 'DESC' },
  },
  seasonId: {
    resource: 'seasons',
    noun: 'season',
    label: 'Season',
    sort: { field: 'startsAt', order: 'DESC' },
    defaultSort: { field: 'startsAt', order: 'DESC' },
  },
} as const;
export type ParentSource = keyof typeof PARENTS;

interface ParentInputProps {
  source: ParentSource;
  /** Read by react-admin's filter form. */
  alwaysOn?: boolean;
  isRequired?: boolean;
  readOnly?: boolean;
}

export function ParentInput({
  source,
  alwaysOn,
  isRequired,
  readOnly,
}: ParentInputProps): ReactElement {
  const { resource, label, sort } = PARENTS[source];
  return (
    <ReferenceInput source={source} reference={resource} sort={sort} perPage={100}>
      <AutocompleteInput
        label={label}
        optionText="name"
        disableClearable={isRequired}
        readOnly={readOnly}
        helperText={alwaysOn ? false : undefined}
        sx={{ minWidth: 260 }}
      />
    </ReferenceInput>
  );
}

export function ResortNameField(): ReactElement {
  return <ReferenceField source="resortId" reference="resorts" link={false} />;
}

export const RESORT_FILTER = <ParentInput key="resortId" source="resortId" alwaysOn />;
export const SEARCH_FILTER = <SearchInput key="q" source="q" alwaysOn />;
