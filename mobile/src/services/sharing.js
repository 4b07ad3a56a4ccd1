import { fromByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

// In the cache, which no backup holds and which react-native-share may hand to other apps.
const FOLDER = `${Dirs.CacheDir}/exports`;

const openSheet = async content => {
  const { success } = await Share.open({ ...content, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
};

export const shareText = message => openSheet({ message });

export const clearSharedFiles = async () => {
  if (await FileSystem.exists(FOLDER)) await FileSystem.unlink(FOLDER);
};

/** The copy outlives the sheet, because on Android the chosen app reads it afterwards. */
export const shareFile = async ({ name, type, text }) => {
  const path = `${FOLDER}/${name}`;
  await clearSharedFiles();
  await FileSystem.mkdir(FOLDER);
  // Passed as bytes: iOS drops the byte order mark from a string, and spreadsheets need it.
  await FileSystem.writeFile(path, fromByteArray(new TextEncoder().encode(text)), 'base64');
  return openSheet({ url: `file://${path}`, type });
};
