import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Link,
  Stack,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { RENTAL_CSV_TEMPLATE, type RentalImportResult } from '@traccia/domain/rentals';
import { useRef, useState, type ChangeEvent, type ReactElement } from 'react';
import { useRefresh } from 'react-admin';
import { sendRequest } from '../api/sendRequest';

const TEMPLATE_URL = `data:text/csv;charset=utf-8,${encodeURIComponent(RENTAL_CSV_TEMPLATE)}`;

function ImportResult({ result }: { result: RentalImportResult }): ReactElement {
  if (result.status === 'imported') {
    return (
      <Alert severity="success">
        Imported. New shops: {result.createdCount}. Updated shops: {result.updatedCount}. Offers:{' '}
        {result.offerCount}.
      </Alert>
    );
  }
  return (
    <>
      <Alert severity="error">
        Nothing was imported. Fix these rows and choose the file again.
      </Alert>
      <Table size="small">
        <TableHead>
          <TableRow>
            <TableCell>Row</TableCell>
            <TableCell>Column</TableCell>
            <TableCell>Problem</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {result.errors.map(({ row, column, message }, index) => (
            <TableRow key={index}>
              <TableCell>{row}</TableCell>
              <TableCell>{column ?? '–'}</TableCell>
              <TableCell>{message}</TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </>
  );
}

function CsvImportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const fileInputRef = useRef<HTMLInputElement>(null);
  const upload = useMutation({
    mutationFn: (file: File) =>
      sendRequest<RentalImportResult>('POST', '/operator/rental-shops/import', file),
    onSuccess: useRefresh(),
  });

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.files?.[0]) upload.mutate(target.files[0]);
    // Without this, choosing the corrected file again would fire no event.
    target.value = '';
  }

  return (
    <Dialog open onClose={onClose} fullWidth>
      <DialogTitle>Import shops and prices</DialogTitle>
      <DialogContent>
        <Stack gap={2}>
          <Typography color="text.secondary">
            Save the spreadsheet as “CSV UTF-8”, with one offer on each row. A shop that exists is
            updated. Start from the{' '}
            <Link href={TEMPLATE_URL} download="rental-shops.csv">
              template
            </Link>
            .
          </Typography>
          {upload.error && <Alert severity="error">{upload.error.message}</Alert>}
          {upload.data && <ImportResult result={upload.data} />}
        </Stack>
        <input
          ref={fileInputRef}
          type="file"
          accept=".csv,text/csv"
          hidden
          onChange={handleFileChange}
        />
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Close</Button>
        <Button
          variant="contained"
          loading={upload.isPending}
          onClick={() => fileInputRef.current?.click()}
        >
          Choose file
        </Button>
      </DialogActions>
    </Dialog>
  );
}

export function CsvImportButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="outlined" startIcon={<UploadIcon />} onClick={() => setIsOpen(true)}>
        Import CSV
      </Button>
      {isOpen && <CsvImportDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
