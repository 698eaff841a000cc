import AddIcon from '@mui/icons-material/AddRounded';
import { Box, Button, Card, Skeleton } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  FilterForm,
  LinkBase,
  ListBase,
  Pagination,
  useListContext,
  type ListBaseProps,
} from 'react-admin';
import { EmptyState, ErrorState, skipErrorNotification } from './EmptyState';
import { PageHeader } from './PageHeader';

const PAGE_SIZE = 100;

interface ListPageProps extends Pick<
  ListBaseProps,
  'resource' | 'perPage' | 'sort' | 'filterDefaultValues'
> {
  title: string;
  description: string;
  emptyMessage: string;
  /** The label of the button that opens an empty form. */
  createLabel?: string;
  actions?: ReactNode;
  filters?: ReactElement[];
  children: ReactNode;
}

export function ListSkeleton(): ReactElement {
  return (
    <Box px={2} py={1} role="progressbar" aria-label="Loading">
      {[0, 1, 2, 3, 4].map((index) => (
        <Skeleton key={index} height={52} />
      ))}
    </Box>
  );
}

/** The new record starts with the list's resort or season. */
function CreateButton({ label }: { label: string }): ReactElement {
  const { resource, filterValues } = useListContext();
  const { q, ...record } = filterValues;
  return (
    <Button
      component={LinkBase}
      to={`/${resource}/create`}
      state={{ record }}
      variant="contained"
      startIcon={<AddIcon />}
    >
      {label}
    </Button>
  );
}

function ListContent(props: Pick<ListPageProps, 'emptyMessage' | 'children'>): ReactElement {
  const { error, refetch, total, perPage, filterValues } = useListContext();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (total === undefined) return <ListSkeleton />;
  if (total === 0) {
    const { q: search } = filterValues;
    return <EmptyState message={search ? `Nothing matches “${search}”.` : props.emptyMessage} />;
  }
  return (
    <>
      <Box overflow="auto">{props.children}</Box>
      {total > perPage && <Pagination rowsPerPageOptions={[]} />}
    </>
  );
}

export function ListPage(props: ListPageProps): ReactElement {
  const {
    title,
    description,
    createLabel,
    actions,
    filters,
    emptyMessage,
    children,
    ...listProps
  } = props;
  return (
    <ListBase perPage={PAGE_SIZE} queryOptions={{ onError: skipErrorNotification }} {...listProps}>
      <PageHeader
        title={title}
        description={description}
        actions={
          <>
            {actions}
            {createLabel && <CreateButton label={createLabel} />}
          </>
        }
      />
      {filters && <FilterForm filters={filters} />}
      <Card sx={{ mt: 2, mb: 9 }}>
        <ListContent emptyMessage={emptyMessage}>{children}</ListContent>
      </Card>
    </ListBase>
  );
}
