import { type GpxProblem, MAX_GPX_SIZE_BYTES, parseGpx } from '@/domain/gpx/parseGpx';
import type { ImportReport } from '@/domain/savedSpots/planImport';
import type { PickedFile } from '@/types/AppDependencies';

import type { SavedSpotRepository } from './createSavedSpotRepository';

export type FileProblem = GpxProblem | 'tooLarge' | 'unreadable';

export type FileImportResult =
  { status: 'imported'; report: ImportReport; unreadCount: number } | { status: FileProblem };

/** Changes nothing unless the status is `imported`. Rejects if the spots cannot be stored. */
export async function importGpxFile(
  file: PickedFile,
  repository: SavedSpotRepository,
): Promise<FileImportResult> {
  if (file.sizeBytes > MAX_GPX_SIZE_BYTES) return { status: 'tooLarge' };
  const text = await file.readText().catch(() => null);
  if (text === null) return { status: 'unreadable' };
  const result = parseGpx(text);
  if (result.status !== 'parsed') return result;
  return {
    status: 'imported',
    report: await repository.importWaypoints(result.waypoints),
    unreadCount: result.unreadCount,
  };
}
