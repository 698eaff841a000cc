import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GpxImporter, type ImportResult } from '../../services/gpx/GpxImporter';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useUser } from '../useUser';

export type ImportEntry = ImportResult & { fileName: string };

export interface ImportProgress {
  fileName: string;
  fileNumber: number;
  fileCount: number;
  /** Of all the chosen files, from 0 to 1. */
  share: number;
}

interface GpxImport {
  /** The newest first. */
  entries: ImportEntry[];
  progress: ImportProgress | null;
  isBusy: boolean;
  chooseFiles(): void;
}

/** Imports the chosen files one by one. Leaving the screen does not stop it. */
export function useGpxImport(): GpxImport {
  const { t } = useTranslation();
  const { journal, journalSync, trailMapCache, platform } = useServices();
  const userId = useUser()?.id;
  const showToast = useToast();
  const [entries, setEntries] = useState<ImportEntry[]>([]);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  async function importPickedFiles(ownerId: string): Promise<void> {
    const files = await platform.files.pickFiles();
    const importer = new GpxImporter({ journal, trailMapCache, device: platform.device });
    for (const [index, file] of files.entries()) {
      const reportProgress = (fileShare: number): void =>
        setProgress({
          fileName: file.name,
          fileNumber: index + 1,
          fileCount: files.length,
          share: (index + fileShare) / files.length,
        });
      reportProgress(0);
      // A new phone learns of the days on the server first, so that it can recognise duplicates.
      if (index === 0 && !(await journal.isRestored(ownerId))) await journalSync.synchronize();
      const results = await importer.importFile(ownerId, file, reportProgress);
      const fileEntries = results.map((result) => ({ ...result, fileName: file.name }));
      setEntries((earlierEntries) => [...fileEntries, ...earlierEntries]);
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: importPickedFiles,
    onError: () => showToast(t('gpx.pickFailed'), 'error'),
    onSettled: () => setProgress(null),
  });

  return { entries, progress, isBusy: isPending, chooseFiles: () => userId && mutate(userId) };
}
