import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import { useAdminMutation } from '@/hooks/useAdminMutation';
import { queryKeys } from '@/lib/api/queryKeys';
import type { ImportedSession, TimetableImportResult } from '@/lib/api/schema';
import { importTimetable, previewTimetable, type PreviewOptions } from '@/lib/api/timetableImport';
import { MINUTE_MS } from '@/lib/clock';
import type { PickedFile } from '@/types/services';

export interface TimetableUpload {
  /** Differs for each pick, because a corrected file keeps its name. */
  id: string;
  mosqueId: string;
  file: PickedFile;
}

export const useTimetablePreview = (upload: TimetableUpload, options: PreviewOptions) => {
  const client = useApiClient();

  return useQuery({
    queryKey: [...queryKeys.admin, 'timetablePreview', upload.id, options],
    queryFn: () => previewTimetable(client, upload.mosqueId, upload.file, options),
    placeholderData: keepPreviousData,
    // Each fetch uploads the file, and the import checks the schedule again.
    staleTime: 'static',
    gcTime: MINUTE_MS,
  });
};

/** Calls `onImported` also when the user has left the step that started the import. */
export const useImportTimetable = (
  mosqueId: string,
  onImported: (result: TimetableImportResult) => void,
) =>
  useAdminMutation((client, sessions: ImportedSession[]) =>
    importTimetable(client, mosqueId, { sessions }).then(onImported),
  );
