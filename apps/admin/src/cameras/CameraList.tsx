import OpenIcon from '@mui/icons-material/OpenInNewRounded';
import { Button } from '@mui/material';
import type { Camera } from '@traccia/domain/conditions';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { ListPage } from '../components/ListPage';
import { RESORT_FILTER, ResortNameField } from '../components/parents';
import { ReportAge } from '../components/ReportAge';
import { TitleCell } from '../components/TitleCell';
import { formatMeters } from '../format';

const Column = DataTable.Col<Camera>;

function ImageLink({ imageUrl }: Pick<Camera, 'imageUrl'>): ReactElement {
  return (
    <Button
      href={imageUrl}
      target="_blank"
      rel="noreferrer"
      endIcon={<OpenIcon />}
      onClick={(event) => event.stopPropagation()}
    >
      View
    </Button>
  );
}

export function CameraList(): ReactElement {
  return (
    <ListPage
      title="Cameras"
      description="A feed reports each capture by the camera's id. An image turns stale after 2 hours."
      emptyMessage="There is no camera yet. Add one with the address of its still image."
      createLabel="Add camera"
      sort={{ field: 'resortId', order: 'ASC' }}
      filters={[RESORT_FILTER]}
    >
      <DataTable bulkActionButtons={false} rowClick="edit">
        <Column source="name" render={({ name, id }) => <TitleCell title={name} detail={id} />} />
        <Column source="resortId" label="Resort" field={ResortNameField} />
        <Column
          source="altitudeM"
          label="Altitude"
          render={({ altitudeM }) => formatMeters(altitudeM)}
        />
        <Column
          source="capturedAt"
          label="Captured"
          render={({ capturedAt }) => <ReportAge kind="camera" at={capturedAt} />}
        />
        <Column label="Image" render={({ imageUrl }) => <ImageLink imageUrl={imageUrl} />} />
      </DataTable>
    </ListPage>
  );
}
