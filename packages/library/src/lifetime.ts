import { reporting } from '@daisy-player/support';
import { INCOMING_FOLDER } from './api';
import { connect, rebuild } from './connect';
import { Context, type Home, type KeptOverRebuild, type Run } from './context';
import { isDamage, writeFailure } from './failures';
import type { LibraryPorts } from './ports';
import { restore } from './records/restore';
import { finishUnfinished } from './removal';
import { Reports } from './reports';
import { createTurns } from './turns';
import { readUnfinished } from './unfinished';
import { keepUp } from './upkeep';

const ORPHANS = `
  SELECT id FROM indexes EXCEPT SELECT indexId FROM books EXCEPT SELECT nextIndex ->> 'indexId' FROM books`;

/** Opens the database, starts the upkeep, and puts a new database in its place when it turns out to be damaged. */
export class Lifetime implements KeptOverRebuild {
  readonly reports = new Reports();
  readonly hidden = new Set<string>();
  readonly ports: LibraryPorts;
  private readonly turns = createTurns();
  /** Imports take turns with the work that must not mistake their folders for leftovers. */
  readonly withFolders = this.turns.inTurn;
  private current: Promise<Context>;
  private background: Promise<unknown> = Promise.resolve();
  private context: Context | undefined;
  /** There is one repair a launch, so that a fault which looks like damage cannot set databases aside without end. */
  private repaired = false;

  constructor(ports: LibraryPorts) {
    // An import that waits for the listener holds up no other.
    this.ports = {
      ...ports,
      confirmCopy: (fileName) => this.turns.stepAside(ports.confirmCopy(fileName)),
      askToReplace: (books) => this.turns.stepAside(ports.askToReplace(books)),
    };
    // Uploads and downloads of the last launch are removed first, since a full disk may need the room.
    this.current = ports.files
      .remove(INCOMING_FOLDER)
      .catch(reporting('Removing what had come in'))
      .then(() => connect(ports))
      .then((home) => this.start(home));
  }

  readonly run: Run = async (task) => {
    const used = this.current;
    try {
      return await task(await used);
    } catch (error) {
      if (!isDamage(error) || this.current === used) throw error;
      return task(await this.current);
    }
  };

  /** The context of the database now in use, for a task that `run` must not repeat. */
  present(): Promise<Context> {
    return this.run(async (context) => context);
  }

  readonly onDamage = (): void => {
    const damaged = this.context;
    if (!damaged || this.repaired) return;
    this.repaired = true;
    this.current = this.repair(damaged);
    this.current.catch(reporting('Rebuilding the library'));
  };

  /** Resolves when the background work has ended, also that which a repair brings. */
  async idle(): Promise<void> {
    let awaited;
    do {
      awaited = this.background;
      await awaited;
      await this.present();
    } while (awaited !== this.background);
  }

  async close(): Promise<void> {
    await this.current.catch(reporting('Opening the library'));
    await this.context?.close();
  }

  private async start(home: Home): Promise<Context> {
    const context = (this.context = new Context(this, home));
    const { store, ports } = context;
    const unfinished = await readUnfinished(ports.files);
    for (const { bookId } of unfinished.removals) this.hidden.add(bookId);
    const orphanIds = (await store.all<{ id: number }>(ORPHANS)).map(({ id }) => id);
    // An empty list must not be shown while there are books to bring back.
    const isEmpty = !(await store.first('SELECT 1 FROM books'));
    if (isEmpty) await restore(context, unfinished);

    this.background = this.withFolders(async () => {
      if (!isEmpty) await restore(context, unfinished);
      await finishUnfinished(context, unfinished).catch(reporting('Finishing what was cut short'));
    })
      .then(() => keepUp(context, orphanIds))
      .catch(reporting('Keeping the library up'));
    return context;
  }

  private async repair(damaged: Context): Promise<Context> {
    const { ports } = this;
    await damaged.close();
    try {
      const context = await this.start(await rebuild(ports, 'damage'));
      this.reports.tell({ type: 'indexes-lost' });
      return context;
    } catch (error) {
      throw await writeFailure(ports.files, error);
    }
  }
}
