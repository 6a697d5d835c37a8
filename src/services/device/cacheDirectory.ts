import { Directory, Paths } from 'expo-file-system';

const clearedNames = new Set<string>();

/** A cache subdirectory, emptied on its first use in each launch to remove earlier leftovers. */
export function getCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (!clearedNames.has(name) && directory.exists) directory.delete();
  clearedNames.add(name);
  directory.create({ idempotent: true });
  return directory;
}
