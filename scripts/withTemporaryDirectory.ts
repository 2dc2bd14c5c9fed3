import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `callback` with an empty directory, which is deleted afterwards. */
export function withTemporaryDirectory(callback: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'mistlight-'));
  try {
    callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
