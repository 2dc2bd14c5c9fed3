import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `callback` with an empty directory, which is deleted afterwards. */
export async function withTemporaryDirectory(
  callback: (directory: string) => Promise<void>,
): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'mistlight-'));
  try {
    await callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
