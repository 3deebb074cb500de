import type { ApiClient } from '@/lib/api/client';
import type {
  TimetableImportRequest,
  TimetableImportResult,
  TimetablePreview,
  TimetablePreviewForm,
} from '@/lib/api/schema';
import type { PickedFile } from '@/types/services';

export type PreviewOptions = Omit<TimetablePreviewForm, 'file'>;

export const previewTimetable = async (
  client: ApiClient,
  mosqueId: string,
  file: PickedFile,
  options: PreviewOptions,
): Promise<TimetablePreview> => {
  const formData = new FormData();
  file.appendTo(formData, 'file');
  for (const [name, value] of Object.entries(options)) {
    formData.append(name, String(value));
  }
  const url = `/mosques/${mosqueId}/timetable/preview`;
  // axios would otherwise send React Native's FormData as URL-encoded, which Android rejects.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await client.post<TimetablePreview>(url, formData, { headers })).data;
};

export const importTimetable = async (
  client: ApiClient,
  mosqueId: string,
  body: TimetableImportRequest,
): Promise<TimetableImportResult> =>
  (await client.post<TimetableImportResult>(`/mosques/${mosqueId}/timetable/import`, body)).data;
