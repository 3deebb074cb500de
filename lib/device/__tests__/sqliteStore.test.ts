import * as SQLite from 'expo-sqlite';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createSqliteStore } from '../sqliteStore';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const PAGE_SIZE = 4096;

let engine;
/** The most recently opened sql.js database. */
let database;
/** The bytes of the database file that the next connection opens. */
let fileContent: Uint8Array | undefined;

const createConnection = () => {
  database = new engine.Database(fileContent);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getFirstAsync: async (sql, parameters) => {
      const statement = database.prepare(sql, parameters);
      const row = statement.step() ? statement.getAsObject() : null;
      statement.free();
      return row;
    },
    closeAsync: async () => {
      database.close();
      database = null;
    },
  };
};

const createFileWithItem = async (): Promise<Uint8Array> => {
  await createSqliteStore().setItem('key', 'value');
  return database.export();
};

beforeAll(async () => {
  engine = await initSqlJs();
});

beforeEach(() => {
  fileContent = undefined;
  jest.mocked(SQLite.openDatabaseAsync).mockImplementation(async () => createConnection() as never);
  jest.mocked(SQLite.deleteDatabaseAsync).mockImplementation(async () => {
    if (database) throw new Error('Unable to delete the database that is currently open');
    fileContent = undefined;
  });
});

test('returns null for an unknown key', async () => {
  expect(await createSqliteStore().getItem('key')).toBeNull();
});

test('returns an item after a restart', async () => {
  fileContent = await createFileWithItem();

  expect(await createSqliteStore().getItem('key')).toBe('value');
});

test('stores quotes, SQL and Arabic as text', async () => {
  const store = createSqliteStore();
  const text = `'); DROP TABLE items; -- "مسجد النور"`;

  await store.setItem(text, text);

  expect(await store.getItem(text)).toBe(text);
});

test('applies writes in call order', async () => {
  const store = createSqliteStore();

  await Promise.all([store.setItem('key', 'first'), store.setItem('key', 'second')]);

  expect(await store.getItem('key')).toBe('second');
});

test('removes only the given key', async () => {
  const store = createSqliteStore();
  await store.setItem('first', '1');
  await store.setItem('second', '2');

  await store.removeItem('first');

  expect([await store.getItem('first'), await store.getItem('second')]).toEqual([null, '2']);
});

test('leaves no bytes of a removed value in the file', async () => {
  const store = createSqliteStore();
  await store.setItem('key', 'Masjid an-Noor '.repeat(1000));

  await store.removeItem('key');

  expect(Buffer.from(database.export()).includes('Masjid an-Noor')).toBe(false);
});

test('replaces a file that is not a database', async () => {
  fileContent = new Uint8Array(PAGE_SIZE).fill(0x41);
  const store = createSqliteStore();

  await store.setItem('key', 'value');

  expect(await store.getItem('key')).toBe('value');
});

test('discards a file whose table pages are corrupt', async () => {
  fileContent = (await createFileWithItem()).fill(0xff, PAGE_SIZE);

  expect(await createSqliteStore().getItem('key')).toBeNull();
});

test('keeps the file after an error that is not corruption', async () => {
  fileContent = await createFileWithItem();
  const store = createSqliteStore();
  await store.getItem('key');
  database.exec('PRAGMA max_page_count = 4');

  await expect(store.setItem('large', 'x'.repeat(10 * PAGE_SIZE))).rejects.toThrow('disk is full');

  expect(await store.getItem('key')).toBe('value');
});
