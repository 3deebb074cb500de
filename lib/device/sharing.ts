import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '@/types/services';

import { writeTemporaryFile } from './temporaryFiles';

export const sharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, content }) {
    // Android reads `mimeType`; iOS derives the type from the extension of `name`.
    await shareAsync(writeTemporaryFile(name, content), { mimeType });
  },
};
