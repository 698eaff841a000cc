import { Button, Card } from '@mui/material';
import type { ComponentProps, ReactElement } from 'react';
import { LinkBase, useGetList } from 'react-admin';
import { EmptyState, ErrorState } from './EmptyState';
import { ListPage, ListSkeleton } from './ListPage';
import { PageHeader } from './PageHeader';
import { PARENTS, ParentInput, type ParentSource } from './parents';

interface ScopedListPageProps extends ComponentProps<typeof ListPage> {
  source: ParentSource;
}

/** A list that always shows the records of one resort or season. */
export function ScopedListPage({
  source,
  filters = [],
  ...props
}: ScopedListPageProps): ReactElement {
  const { resource, defaultSort, noun } = PARENTS[source];
  const { data, error, refetch } = useGetList(resource, {
    sort: defaultSort,
    pagination: { page: 1, perPage: 1 },
  });

  if (data?.[0]) {
    return (
      <ListPage
        {...props}
        filterDefaultValues={{ [source]: data[0].id }}
        filters={[<ParentInput key={source} source={source} alwaysOn isRequired />, ...filters]}
      />
    );
  }
  return (
    <>
      <PageHeader title={props.title} description={props.description} />
      <Card>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!error && !data && <ListSkeleton />}
        {!error && data && (
          <EmptyState message={`There is no ${noun} yet.`}>
            <Button component={LinkBase} to={`/${resource}/create`} variant="contained">
              Add {noun}
            </Button>
          </EmptyState>
        )}
      </Card>
    </>
  );
}
