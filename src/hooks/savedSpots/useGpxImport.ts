import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/toastStore';
import type { ImportReport } from '@/domain/savedSpots/planImport';
import { type FileProblem, importGpxFile } from '@/services/savedSpots/importGpxFile';
import type { PickedFile } from '@/types/AppDependencies';

import { describeFailure } from './failureMessages';

const PROBLEM_MESSAGES: Record<FileProblem, string> = {
  tooLarge: 'The file is larger than 10 MB. Export only its waypoints, without tracks.',
  unreadable: 'The file couldn’t be read. Check that it is downloaded, and saved as UTF-8 text.',
  empty: 'The file is empty. Export or download it again.',
  notGpx: 'This isn’t a GPX file in UTF-8 text. Export your places as GPX and choose that file.',
  damaged: 'The GPX file is incomplete or damaged. Export or download it again.',
  noWaypoints: 'The file has no waypoints. Tracks and routes aren’t imported.',
};

export type ImportOutcome =
  | { status: 'imported'; fileName: string; report: ImportReport; unreadCount: number }
  | { status: 'refused'; fileName: string; message: string };

interface GpxImport {
  isImporting: boolean;
  /** Opens the system's file picker and imports the chosen file. */
  startImport: () => Promise<void>;
}

export function useGpxImport(onOutcome: (outcome: ImportOutcome) => void): GpxImport {
  const { pickFile } = useDependencies();
  const { savedSpots } = useServices();
  const showToast = useShowToast();
  const [isImporting, setIsImporting] = useState(false);

  async function importFile(file: PickedFile): Promise<ImportOutcome> {
    const fileName = file.name;
    try {
      const result = await importGpxFile(file, savedSpots);
      if (result.status === 'imported') return { ...result, fileName };
      return { status: 'refused', fileName, message: PROBLEM_MESSAGES[result.status] };
    } catch (error) {
      return { status: 'refused', fileName, message: describeFailure(error) };
    }
  }

  async function startImport() {
    setIsImporting(true);
    try {
      const file = await pickFile();
      if (file) onOutcome(await importFile(file));
    } catch {
      showToast({ tone: 'error', message: 'Couldn’t open the file. Try again.' });
    }
    setIsImporting(false);
  }

  return { isImporting, startImport };
}
