import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// SQLite on phones, IndexedDB in a browser. It stays out of cloud backups: the library excludes its
// folder on iOS, and the Android manifest turns backups off.
export const storage = createAsyncStorage('squash-match-record');
