import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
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

export const useImportTimetable = (
  mosqueId: string,
  onSuccess: (result: TimetableImportResult) => void,
) => {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (sessions: ImportedSession[]) => importTimetable(client, mosqueId, { sessions }),
    onSuccess,
    // An import that timed out may have been saved.
    onSettled: () => {
      const { admin, mosques, timetables, reservations } = queryKeys;
      for (const queryKey of [admin, mosques, timetables, reservations]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
};
