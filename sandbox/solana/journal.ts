import {
  appendFileSync,
  closeSync,
  existsSync,
  fdatasyncSync,
  fsyncSync,
  ftruncateSync,
  openSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { deflateSync, inflateSync } from 'node:zlib';

const LENGTH_BYTES = 4;

/** The length, then compressed JSON. zlib's own checksum tells a whole frame from a torn one. */
function frame(value: unknown): Buffer {
  const body = deflateSync(JSON.stringify(value));
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32LE(body.length);
  return Buffer.concat([length, body]);
}

/** A file of records, each on disk before `append` returns. A kill can only lose one that was never acknowledged. */
export class Journal<Entry> {
  private file: number;

  /** Hands every stored entry to `replay`, oldest first, and cuts off a torn last one. */
  constructor(
    private readonly path: string,
    replay: (entry: Entry) => void,
  ) {
    const stored = existsSync(path) ? readFileSync(path) : Buffer.alloc(0);
    let whole = 0;
    while (whole + LENGTH_BYTES <= stored.length) {
      const end = whole + LENGTH_BYTES + stored.readUInt32LE(whole);
      let text: string;
      try {
        text = inflateSync(stored.subarray(whole + LENGTH_BYTES, end)).toString();
      } catch (cause) {
        if (end >= stored.length || stored.subarray(whole).every((byte) => byte === 0)) break;
        throw new Error(`${path} is damaged at byte ${whole}. Delete the data folder to start afresh.`, {
          cause,
        });
      }
      replay(JSON.parse(text) as Entry);
      whole = end;
    }
    this.file = openSync(path, 'a');
    ftruncateSync(this.file, whole);
  }

  append(entry: Entry): void {
    appendFileSync(this.file, frame(entry));
    fdatasyncSync(this.file);
  }

  /** Swaps the whole file for one entry, or leaves it as it was. */
  replaceWith(entry: Entry): void {
    const draft = `${this.path}.new`;
    writeFileSync(draft, frame(entry), { flush: true });
    renameSync(draft, this.path);
    const folder = openSync(dirname(this.path), 'r');
    fsyncSync(folder);
    closeSync(folder);
    closeSync(this.file);
    this.file = openSync(this.path, 'a');
  }

  close(): void {
    closeSync(this.file);
  }
}
