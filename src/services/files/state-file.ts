import CRC32 from 'crc-32';
import pLimit from 'p-limit';
import type { FileStore } from './files';

const FILE_NAME_PATTERN = /^(\d+)\.state$/;

/**
 * A JSON value that survives a crash during a write. Each write goes to a new
 * file, `<generation>.state`, holding a checksum line and then the JSON. Earlier
 * generations are kept, up to `keptGenerationCount` in all.
 */
export interface StateFile<TValue> {
  /**
   * Resolves with the newest intact generation, or null before the first write.
   * Call it before `write`.
   */
  read(): Promise<TValue | null>;
  /** For state that can be rebuilt: deletes what cannot be read, and resolves null. */
  readOrReset(): Promise<TValue | null>;
  /** Writes run one at a time, in call order. */
  write(value: TValue): Promise<void>;
}

export interface StateFileOptions {
  keptGenerationCount?: number;
  computeChecksum?: (json: string) => number;
}

export function openStateFile<TValue>(
  store: FileStore,
  directory: string,
  {
    keptGenerationCount = 2,
    computeChecksum = CRC32.str,
  }: StateFileOptions = {},
): StateFile<TValue> {
  const encodeJson = (json: string) => `${computeChecksum(json)}\n${json}`;
  const runExclusively = pLimit(1);
  const getPath = (generation: number) => `${directory}/${generation}.state`;
  let currentGeneration = 0;

  async function listGenerations(): Promise<number[]> {
    const entries = await store.listFiles(directory);
    return entries
      .map(entry => Number(FILE_NAME_PATTERN.exec(entry.name)?.[1]))
      .filter(Number.isInteger)
      .sort((a, b) => b - a);
  }

  async function readNewest(): Promise<TValue | null> {
    const generations = await listGenerations();
    for (const generation of generations) {
      const text = await store.readText(getPath(generation));
      const json = text.slice(text.indexOf('\n') + 1);
      if (json && text === encodeJson(json)) {
        currentGeneration = generation;
        return JSON.parse(json) as TValue;
      }
    }
    // A damaged first generation is an interrupted first write, which was never confirmed.
    if (generations.some(generation => generation > 1)) {
      throw new Error(`No intact generation in directory ${directory}`);
    }
    return null;
  }

  async function writeNext(json: string): Promise<void> {
    await store.writeText(getPath(currentGeneration + 1), encodeJson(json));
    currentGeneration += 1;
    // The value is saved; an obsolete file that remains is never read.
    await store
      .deletePath(getPath(currentGeneration - keptGenerationCount))
      .catch(() => {});
  }

  return {
    read: () => runExclusively(readNewest),
    readOrReset: () =>
      runExclusively(() =>
        readNewest().catch(() => store.deletePath(directory).then(() => null)),
      ),
    write: value => runExclusively(writeNext, JSON.stringify(value)),
  };
}
