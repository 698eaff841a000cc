import { zodResolver } from '@hookform/resolvers/zod';
import { Box, Button, Card, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  CreateBase,
  EditBase,
  Form,
  LinkBase,
  SaveButton,
  useEditContext,
  useNotify,
  useParams,
  useRecordContext,
  useRedirect,
  useResourceContext,
  type RaRecord,
} from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { DeleteButton } from './DeleteButton';
import { describeIssue } from './describeIssue';
import { ErrorState, skipErrorNotification } from './EmptyState';
import { ListSkeleton } from './ListPage';
import { PageHeader } from './PageHeader';

interface FormPageProps {
  /** Singular and lowercase. */
  noun: string;
  description?: string;
  /** The schema that the API validates the record with. */
  schema: z.ZodType<FieldValues, FieldValues>;
  defaultValues?: FieldValues;
  saveLabel?: string;
  /** What the confirmation says that deleting does. Without it, there is no Delete button. */
  deleteWarning?: string;
  /** A view to show in place of the form, for a record that cannot be edited. */
  renderReadOnly?: (record: RaRecord) => ReactElement | null;
  children: ReactNode;
}

export function useIsNewRecord(): boolean {
  return useParams().id === undefined;
}

function RecordForm(props: FormPageProps): ReactElement {
  const { noun, description, schema, defaultValues, saveLabel = 'Save', deleteWarning } = props;
  const record = useRecordContext();
  const resource = useResourceContext();
  const isNew = useIsNewRecord();
  const readOnlyView = !isNew && record && props.renderReadOnly?.(record);

  return (
    <Box maxWidth={900}>
      <PageHeader
        title={isNew ? `New ${noun}` : (record?.name ?? noun[0]!.toUpperCase() + noun.slice(1))}
        description={description}
        actions={!isNew && deleteWarning && <DeleteButton noun={noun} warning={deleteWarning} />}
      />
      {readOnlyView || (
        <Form
          resolver={zodResolver(schema, { error: describeIssue })}
          defaultValues={defaultValues}
          warnWhenUnsavedChanges
          noValidate
        >
          <Stack gap={2}>{props.children}</Stack>
          <Stack
            direction="row"
            gap={1}
            sx={{ position: 'sticky', bottom: 0, zIndex: 2, py: 2, bgcolor: 'background.default' }}
          >
            <SaveButton label={saveLabel} icon={<></>} alwaysEnable />
            <Button component={LinkBase} to={`/${resource}`}>
              Cancel
            </Button>
          </Stack>
        </Form>
      )}
    </Box>
  );
}

function StoredRecordForm(props: FormPageProps): ReactElement {
  const { record, error, refetch } = useEditContext();
  if (record) return <RecordForm {...props} />;
  return <Card>{error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}</Card>;
}

/** Creates a record, or edits the one that the address names. A failed save keeps the input. */
export function FormPage(props: FormPageProps): ReactElement {
  const resource = useResourceContext();
  const notify = useNotify();
  const redirect = useRedirect();
  const mutationOptions = {
    onSuccess(): void {
      notify(`The ${props.noun} is saved`);
      redirect('list', resource);
    },
  };

  return useIsNewRecord() ? (
    <CreateBase mutationOptions={mutationOptions}>
      <RecordForm {...props} />
    </CreateBase>
  ) : (
    <EditBase
      mutationMode="pessimistic"
      mutationOptions={mutationOptions}
      queryOptions={{ refetchOnWindowFocus: false, onError: skipErrorNotification }}
      redirectOnError={false}
    >
      <StoredRecordForm {...props} />
    </EditBase>
  );
}
