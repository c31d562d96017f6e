import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

// Private, persistent and excluded from backups. It exists before JavaScript
// starts: on iOS, AppDelegate.swift creates it.
export const DATA_DIRECTORY = Platform.select({
  android: DocumentDirectoryPath,
  ios: `${LibraryDirectoryPath}/Application Support`,
});
