import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'outgoing';
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

/** Writes `content` to a new file in the cache directory and returns its `file://` URI. */
export const writeTemporaryFile = (name: string, content: Uint8Array): string => {
  const fileName = name.replace(RESERVED_CHARACTERS, '-');
  const file = new File(Paths.cache, DIRECTORY_NAME, randomUUID(), fileName);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
};

/**
 * Runs at launch, because an exported roster holds names. It cannot run when the share sheet
 * closes: on Android the receiving app reads the file after that.
 */
export const deleteTemporaryFiles = (): void => {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
};
