import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';

/** Returns the names of the files under `directories`, at any depth. */
export function listFileNames(directories = [Paths.document, Paths.cache]): string[] {
  return directories
    .flatMap((directory) => directory.list())
    .flatMap((entry) => (entry instanceof Directory ? listFileNames([entry]) : entry.name));
}

export function deleteFiles(directories = [Paths.document, Paths.cache]) {
  for (const entry of directories.flatMap((directory) => directory.list())) entry.delete();
}

/** Returns every key and value of AsyncStorage as one string. */
export async function readStorageText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}
