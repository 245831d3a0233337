import { mkdirSync, renameSync, statSync } from 'node:fs';
import path from 'node:path';
import type { SqlValue } from '@lutrin/lexicon';
import Database from 'better-sqlite3';
import express, { type Router } from 'express';

export type DatabaseRequest =
  | { method: 'getAll' | 'run' | 'executeScript'; sql: string; parameters?: SqlValue[] }
  | { method: 'close' | 'quarantine' };

export interface DatabasePaths {
  contentPath: string;
  userDirectory: string;
}

const DEVICE_ID_PATTERN = /^[\w-]{1,64}$/;

function executeSql(database: Database.Database, request: DatabaseRequest): unknown {
  if (!('sql' in request)) throw new Error(`Method ${request.method} needs a user database`);
  if (request.method === 'getAll')
    return database.prepare(request.sql).all(request.parameters ?? []);
  if (request.method === 'run') database.prepare(request.sql).run(request.parameters ?? []);
  else database.exec(request.sql);
  return null;
}

/** Gives the browser preview the SQLite files that a phone would open itself. */
export function createDatabaseRouter({ contentPath, userDirectory }: DatabasePaths): Router {
  mkdirSync(userDirectory, { recursive: true });
  const userDatabases = new Map<string, Database.Database>();
  let content: { inode: number; database: Database.Database } | undefined;

  /** A new build replaces the file, so the connection follows its inode. */
  function getContentDatabase(): Database.Database {
    const inode = statSync(contentPath).ino;
    if (content?.inode !== inode) {
      content?.database.close();
      content = { inode, database: new Database(contentPath, { readonly: true }) };
    }
    return content.database;
  }

  function handleUserRequest(deviceId: string, request: DatabaseRequest): unknown {
    if (!DEVICE_ID_PATTERN.test(deviceId)) throw new Error(`Invalid deviceId: ${deviceId}`);
    const filePath = path.join(userDirectory, `${deviceId}.db`);
    if ('sql' in request) {
      const database = userDatabases.get(deviceId) ?? new Database(filePath);
      userDatabases.set(deviceId, database);
      return executeSql(database, request);
    }
    userDatabases.get(deviceId)?.close();
    userDatabases.delete(deviceId);
    if (request.method === 'quarantine') renameSync(filePath, `${filePath}.${Date.now()}.damaged`);
    return null;
  }

  return express
    .Router()
    .use(express.json({ type: '*/*', limit: '10mb' }))
    .post('/content', (request, response) =>
      response.json(executeSql(getContentDatabase(), request.body)),
    )
    .post('/user/:deviceId', (request, response) =>
      response.json(handleUserRequest(request.params.deviceId, request.body)),
    );
}
