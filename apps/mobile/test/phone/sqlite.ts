import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { systemFolder } from './fileSystem';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

const pathOf = (name) => (name === ':memory:' ? name : join(systemFolder('app/SQLite'), name));

/** The connection that was opened last, through which a test can fill the disk. */
export const sqlite = { connection: null };

/** expo-sqlite on Node's SQLite. */
export async function openDatabaseAsync(name) {
  const connection = (sqlite.connection = new DatabaseSync(pathOf(name), {
    enableForeignKeyConstraints: false,
    defensive: false,
  }));
  return {
    execAsync: async (sql) => connection.exec(sql),
    async prepareAsync(sql) {
      const statement = connection.prepare(sql);
      let failed = false;
      return {
        async executeAsync(parameters) {
          failed = true;
          const rows = statement.all(...parameters);
          failed = false;
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          if (failed) throw new Error('Error finalizing statement');
        },
      };
    },
    closeAsync: async () => connection.close(),
  };
}

export async function deleteDatabaseAsync(name) {
  rmSync(pathOf(name));
}
