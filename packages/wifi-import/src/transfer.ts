import { createQueue, hasRoom, report } from '@daisy-player/support';
import type { Upload, UploadPorts, UploadProblem } from './api';
import { decodedLength } from './protocol';

/** One file, from its first byte to its import's result. */
export class Transfer {
  upload: Upload;
  received = 0;
  /** When the page last spoke of it, or its import ended. */
  activeAt = Date.now();

  private readonly size: number;
  private readonly ports: UploadPorts;
  private path = '';
  /** Steps run in turn: a retry or a stop can come while a chunk is being written. */
  private readonly inTurn = createQueue();

  constructor({ id, name, size }: { id: string; name: string; size: number }, ports: UploadPorts) {
    this.upload = { id, name, state: 'receiving', percent: 0, message: '' };
    this.size = size;
    this.ports = ports;
  }

  get awaitedBytes(): number {
    return this.upload.state === 'receiving' ? this.size - this.received : 0;
  }

  /** `promisedBytes` is the room that other uploads still need. */
  begin(promisedBytes: number): Promise<void> {
    return this.step(async () => {
      if (this.size > this.ports.maxBytes) return this.fail('too-large');
      if (!hasRoom(this.size + promisedBytes, await this.ports.store.freeBytes())) return this.fail('no-storage');
      this.path = this.ports.store.create();
      this.update({});
      this.importIfWhole();
    });
  }

  /** A chunk that does not start at `received` is ignored, and the page goes on from `received`. */
  append(offset: number, base64: string): Promise<void> {
    return this.step(async () => {
      if (offset !== this.received) return;
      const end = offset + decodedLength(base64);
      if (end > this.size) return this.fail('broken-off');
      // Checked each time, since an append to a full disk raises an Objective-C exception on iOS.
      if (!hasRoom(end - offset, this.ports.store.emptyBytes())) return this.fail('no-storage');
      if ((await this.ports.store.append(this.path, base64)) !== end) return this.fail('unsaved');
      this.received = end;
      const percent = 10 * Math.floor((10 * end) / this.size);
      if (percent !== this.upload.percent) this.update({ percent });
      this.importIfWhole();
    });
  }

  /** Does nothing to a file that has arrived whole. */
  breakOff(): Promise<void> {
    return this.step(() => this.fail('broken-off'));
  }

  private step(run: () => void | Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      try {
        if (this.upload.state === 'receiving') await run();
      } catch (error) {
        this.failToSave(error);
      }
    });
  }

  private failToSave(error: unknown): void {
    report('Saving an upload', error);
    this.fail('unsaved');
  }

  private importIfWhole(): void {
    if (this.received < this.size) return;
    this.update({ state: 'importing', percent: 100 });
    this.ports.importFile({ name: this.upload.name, path: this.path }).then(
      ({ added, message }) => {
        this.activeAt = Date.now();
        this.update({ state: added ? 'done' : 'failed', message });
      },
      (error: unknown) => this.failToSave(error),
    );
  }

  private fail(problem: UploadProblem): void {
    if (this.path) this.ports.store.remove(this.path);
    this.update({ state: 'failed', message: this.ports.describeProblem(problem) });
    this.ports.onProblem(this.upload);
  }

  private update(changes: Partial<Upload>): void {
    this.upload = { ...this.upload, ...changes };
    this.ports.onUpload(this.upload);
  }
}
