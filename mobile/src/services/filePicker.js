import { errorCodes, pick } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';

const noneIfCancelled = error => {
  if (error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
};

/**
 * Lets the player choose a file: `{ name, bytes }`, or null if they choose none. One that is larger
 * than `maxBytes` is left unread, and has no `bytes`.
 */
export const pickFile = async maxBytes => {
  // Android's apps label CSV files in so many ways that a filter would grey some out.
  const [file] = await pick().catch(noneIfCancelled);
  if (!file) return null;
  const name = file.name ?? 'Your file';
  try {
    if (file.size > maxBytes) return { name };
    return { name, bytes: toByteArray(await FileSystem.readFile(file.uri, 'base64')).buffer };
  } finally {
    // iOS hands over a copy. Android's address is the player's own file.
    if (Platform.OS === 'ios') await FileSystem.unlink(file.uri);
  }
};
