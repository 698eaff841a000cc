import type { FeedToken } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Badge } from '../components/Badge';
import { DeleteButton } from '../components/DeleteButton';
import { ListPage } from '../components/ListPage';
import { TitleCell } from '../components/TitleCell';
import { formatDateTime } from '../format';
import { CreateTokenButton } from './CreateTokenButton';

const Column = DataTable.Col<FeedToken>;

export function FeedTokenList(): ReactElement {
  return (
    <ListPage
      title="Feed tokens"
      description="A feed uses a token to send weather, snow, statuses, captures and bulletins. A token can do nothing else."
      emptyMessage="There is no feed token yet. Weather and camera captures arrive only through a feed."
      actions={<CreateTokenButton />}
      sort={{ field: 'createdAt', order: 'DESC' }}
    >
      <DataTable bulkActionButtons={false} rowClick={false} hover={false}>
        <Column source="name" render={({ name }) => <TitleCell title={name} />} />
        <Column
          source="createdAt"
          label="Created"
          render={({ createdAt }) => formatDateTime(createdAt)}
        />
        <Column
          source="lastUsedAt"
          label="Last used"
          render={({ lastUsedAt }) =>
            lastUsedAt ? formatDateTime(lastUsedAt) : <Badge tone="neutral" label="Never" />
          }
        />
        <Column label="Access" align="right">
          <DeleteButton verb="Revoke" noun="token" warning="The feed that uses it stops at once." />
        </Column>
      </DataTable>
    </ListPage>
  );
}
