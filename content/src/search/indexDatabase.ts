// The entry point of the process that `startSearchIndexing` starts. Its argument is a database file.
import Database from 'better-sqlite3';
import { writeSearchIndexes } from './writeSearchIndexes';

const database = new Database(process.argv[2], { fileMustExist: true });
database.transaction(writeSearchIndexes)(database);
database.close();
