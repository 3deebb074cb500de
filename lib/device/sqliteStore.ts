import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { KeyValueStore } from '@/types/services';

import { createTaskQueue } from './taskQueue';

const DATABASE_NAME = 'saff.db';

// secure_delete overwrites removed rows, so that sign-out leaves no reservation in the file.
const SETUP_SQL = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS items (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB; expo-sqlite exposes no result code.
const CORRUPTION_PATTERN = /database disk image is malformed|malformed database|not a database/;

const isCorruptionError = (error: unknown): boolean => CORRUPTION_PATTERN.test(String(error));

type Operation<T> = (database: SQLiteDatabase) => Promise<T>;

/** Operations run in call order. A corrupt database file is replaced with an empty one. */
export const createSqliteStore = (): KeyValueStore => {
  const enqueue = createTaskQueue();
  let connection: SQLiteDatabase | null = null;

  const openDatabase = async (): Promise<SQLiteDatabase> => {
    const database = await openDatabaseAsync(DATABASE_NAME);
    try {
      await database.execAsync(SETUP_SQL);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return database;
  };

  const deleteDatabase = async (): Promise<void> => {
    const database = connection;
    connection = null;
    // expo-sqlite refuses to delete a database that has an open connection.
    await database?.closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
  };

  const runOnce = async <T>(operation: Operation<T>): Promise<T> => {
    connection ??= await openDatabase();
    return operation(connection);
  };

  const runOperation = <T>(operation: Operation<T>): Promise<T> =>
    enqueue(async () => {
      try {
        return await runOnce(operation);
      } catch (error) {
        if (!isCorruptionError(error)) throw error;
        await deleteDatabase();
        return runOnce(operation);
      }
    });

  return {
    async getItem(key) {
      const row = await runOperation((database) =>
        database.getFirstAsync<{ value: string }>('SELECT value FROM items WHERE key = ?', [key]),
      );
      return row?.value ?? null;
    },
    async setItem(key, value) {
      await runOperation((database) =>
        database.runAsync('INSERT OR REPLACE INTO items (key, value) VALUES (?, ?)', [key, value]),
      );
    },
    async removeItem(key) {
      await runOperation((database) => database.runAsync('DELETE FROM items WHERE key = ?', [key]));
    },
  };
};
