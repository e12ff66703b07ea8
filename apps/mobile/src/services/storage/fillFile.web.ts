import { reporting } from '@daisy-player/support';
import { fileHandleAt } from './paths.web';

/**
 * Writes what `fill` puts into the sink. It settles only when the file has been let go of, however `fill` ends,
 * because a browser will not remove a folder in which a file is still open.
 */
export async function fillFile(
  path: string,
  fill: (sink: WritableStream<Uint8Array<ArrayBuffer>>) => Promise<unknown>,
  onBytes?: (count: number) => void,
): Promise<void> {
  const writer = (await (await fileHandleAt(path, true)).createWritable()).getWriter();
  let count = 0;
  try {
    await fill(
      new WritableStream({
        async write(chunk) {
          count += chunk.length;
          await writer.write(chunk);
          onBytes?.(count);
        },
      }),
    );
    await writer.close();
  } catch (error) {
    await writer.abort().catch(reporting('Letting go of a file'));
    throw error;
  }
}
