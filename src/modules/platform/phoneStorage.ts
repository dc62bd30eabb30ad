import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../library/keyValueStorage';

/**
 * The default instance, because `createAsyncStorage` always excludes its database from iOS backups.
 * `RCTAsyncStorageExcludeFromBackup` in Info.plist includes this one.
 */
export const phoneStorage: KeyValueStorage = AsyncStorage;
