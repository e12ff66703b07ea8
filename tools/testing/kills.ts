import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder, testLibrary } from './library';

/** Ports that stop dead at their `step`th write. A file that is being written then is left cut short. */
function mortal({ database, files }, step, onKill) {
  let left = step;
  const guarded =
    (run, writes = (..._args) => true, halfway = (..._args) => {}) =>
    async (...args) => {
      if (left > 0 && (!writes(...args) || --left > 0)) return run(...args);
      if (left-- === 0) await halfway(...args);
      onKill();
      return new Promise(() => {});
    };
  return {
    database: {
      exec: guarded(database.exec),
      all: guarded(database.all, (sql) => !/^\s*SELECT/.test(sql)),
      reopen: guarded(database.reopen),
      removeSetAside: guarded(database.removeSetAside),
    },
    files: {
      ...files,
      ...Object.fromEntries(['move', 'remove', 'copyIn'].map((name) => [name, guarded(files[name])])),
      write: guarded(files.write, undefined, (path, text) => files.write(path, text.slice(0, text.length >> 1))),
    },
  };
}

/**
 * Starts the library in `root` and runs `task`, each time on a fresh copy and killed one write later, until it ends
 * unharmed. After each run `check` is given the folder in which to start again. Gives the number of kills.
 */
export async function killAtEveryStep(root, { adapt = (_ports) => ({}), task = async (_shelf) => {}, check }) {
  for (let step = 1; ; step++) {
    const folder = temporaryFolder();
    cpSync(root, join(folder, 'app'), { recursive: true });
    const kill = Promise.withResolvers();
    let ports;
    const life = async () => {
      const shelf = await testLibrary((plain) => {
        const doomed = mortal((ports = plain), step, () => kill.resolve(true));
        return { ...doomed, ...adapt(doomed) };
      }, folder);
      await shelf.library.upkeep.idle();
      await task(shelf);
      return false;
    };
    const killed = await Promise.race([life(), kill.promise]);
    ports.database.close();
    await check(folder, killed);
    if (!killed) return step - 1;
  }
}
