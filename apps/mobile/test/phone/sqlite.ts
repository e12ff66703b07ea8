import { join } from 'node:path';
import { systemFolder } from './fileSystem';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** expo-sqlite on Node's SQLite. */
export async function openDatabaseAsync(name) {
  const connection = new DatabaseSync(join(systemFolder('app'), name), { enableForeignKeyConstraints: false });
  return {
    execAsync: async (sql) => connection.exec(sql),
    getAllAsync: async (sql, parameters) => connection.prepare(sql).all(...parameters),
  };
}
