import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { importApi, MAX_IMPORT_BYTES, type ImportReport } from '#domain/listings/importing';
import { importWords } from '@/constants/listingWords';
import { CallError, requireOnline } from '@/services/api';
import { openPrivateFile } from '@/services/documents/openPrivateFile';
import { readPicked } from '@/services/listings/readPicked';
import { useImportFile } from '@/services/listings/stock';

interface Imported {
  name: string;
  bytes: ArrayBuffer;
  report: ImportReport;
}

interface CsvImport {
  imported: Imported | undefined;
  busy: boolean;
  failure: string | undefined;
  choose: () => Promise<void>;
  unpublishMissing: () => Promise<void>;
  downloadTemplate: () => Promise<void>;
}

export function useCsvImport(): CsvImport {
  const [imported, setImported] = useState<Imported>();
  const [failure, setFailure] = useState<string>();
  const importFile = useImportFile();

  async function attempt(job: () => Promise<unknown>, otherwise: string): Promise<void> {
    if (!requireOnline()) return;
    setFailure(undefined);
    await job().catch((error: unknown) => setFailure(error instanceof CallError ? error.message : otherwise));
  }

  async function choose(): Promise<void> {
    // Phones and Windows give CSV files many different types, so any file may be picked.
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    setImported(undefined);
    if ((file.size ?? 0) > MAX_IMPORT_BYTES) return setFailure(importWords.tooLarge);
    const bytes = await readPicked(file.uri);
    setImported({ name: file.name, bytes, report: await importFile.mutateAsync({ body: bytes }) });
  }

  // The server keeps nothing of a file, so it is sent again. Its rows are unchanged by now, and cost little.
  async function unpublishMissing(): Promise<void> {
    if (!imported) return;
    const { unpublished } = await importFile.mutateAsync({
      body: imported.bytes,
      query: { unpublishMissing: true },
    });
    setImported({
      ...imported,
      report: { ...imported.report, unpublished, missing: { count: 0, references: [] } },
    });
  }

  return {
    imported,
    failure,
    busy: importFile.isPending,
    choose: () => attempt(choose, importWords.unreadable),
    unpublishMissing: () => attempt(unpublishMissing, importWords.unreadable),
    downloadTemplate: () =>
      attempt(
        () => openPrivateFile(importApi.template.path, 'listings-template.csv'),
        importWords.templateFailed,
      ),
  };
}
