import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, PickedFile } from '@/types/services';

import { writeTemporaryFile } from './temporaryFiles';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

// Android's document providers disagree on the type of a CSV file, and some report none.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UNKNOWN_MIME_TYPE,
];

/** React Native's XMLHttpRequest streams such a part from `uri`. Android requires `type`. */
interface FilePart {
  uri: string;
  name: string;
  type: string;
}

const toPickedFile = (part: FilePart, sizeBytes: number | null): PickedFile => ({
  name: part.name,
  sizeBytes,
  // The DOM typings of FormData do not include React Native's file part.
  appendTo: (formData, fieldName) => formData.append(fieldName, part as unknown as Blob),
});

export const files: FileService = {
  async pickSpreadsheet() {
    const result = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const { uri, name, mimeType, size } = asset;
    return toPickedFile({ uri, name, type: mimeType ?? UNKNOWN_MIME_TYPE }, size ?? null);
  },

  createTextFile(name, content) {
    const bytes = new TextEncoder().encode(content);
    const uri = writeTemporaryFile(name, bytes);
    return toPickedFile({ uri, name, type: 'text/plain' }, bytes.byteLength);
  },
};
