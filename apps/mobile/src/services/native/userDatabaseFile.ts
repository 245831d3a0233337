import { File, Paths } from 'expo-file-system';
import type { UserDatabaseFile } from '../types';
import { openSqliteFile } from './sqliteFile';

const FILE_NAME = 'user.db';
/** The main file goes last: a journal left beside a new database would damage it. */
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

export const userDatabaseFile: UserDatabaseFile = {
  open: () => openSqliteFile(Paths.document, FILE_NAME),
  async quarantine() {
    const quarantineName = `user-damaged-${Date.now()}.db`;
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(Paths.document, FILE_NAME + suffix);
      if (file.exists) file.rename(quarantineName + suffix);
    }
  },
};
