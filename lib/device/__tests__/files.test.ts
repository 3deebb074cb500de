import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import type { PickedFile } from '@/types/services';

import { files } from '../files';
import { sharing } from '../sharing';
import { deleteTemporaryFiles } from '../temporaryFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pickAsset = (fields = {}) => {
  const asset = { uri: 'file:///cache/1.csv', name: 'june.csv', lastModified: 0, ...fields };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return files.pickSpreadsheet() as Promise<PickedFile>;
};

/** Returns the multipart part that React Native passes to its networking module. */
const getUploadPart = (file: PickedFile) => {
  const formData = new NativeFormData();
  file.appendTo(formData, 'file');
  return formData.getParts()[0];
};

const shareRoster = async (name = 'roster.csv'): Promise<File> => {
  await sharing.shareFile({ name, mimeType: 'text/csv', content: new TextEncoder().encode('a,b') });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
};

test('returns null when the picker is dismissed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickSpreadsheet()).toBeNull();
});

test('uploads a picked file by its URI, with its name and type', async () => {
  expect(getUploadPart(await pickAsset({ mimeType: 'text/csv' }))).toMatchObject({
    uri: 'file:///cache/1.csv',
    headers: {
      'content-disposition': 'form-data; name="file"; filename="june.csv"',
      'content-type': 'text/csv',
    },
  });
});

test('uploads a file of unknown type with the content type that Android requires', async () => {
  expect(getUploadPart(await pickAsset()).headers['content-type']).toBe('application/octet-stream');
});

test('reports a missing file size as null', async () => {
  expect((await pickAsset()).sizeBytes).toBeNull();
});

test('uploads pasted text from a UTF-8 file', async () => {
  const { uri } = getUploadPart(files.createTextFile('pasted.txt', 'الفجر\t05:30'));

  expect(await new File(uri).text()).toBe('الفجر\t05:30');
});

test('counts the size of pasted text in bytes', () => {
  expect(files.createTextFile('pasted.txt', 'فجر').sizeBytes).toBe(6);
});

test('shares a file with its name and content', async () => {
  const file = await shareRoster();

  expect([file.name, await file.text()]).toEqual(['roster.csv', 'a,b']);
});

test('replaces path separators in the name of a shared file', async () => {
  expect((await shareRoster('Asr 15/01.csv')).name).toBe('Asr 15-01.csv');
});

test('deletes shared files at the next launch', async () => {
  const file = await shareRoster();

  deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});
