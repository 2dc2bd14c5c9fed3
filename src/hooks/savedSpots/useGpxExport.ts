import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/toastStore';
import { formatGpx, GPX_MIME_TYPE } from '@/domain/gpx/formatGpx';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';

const EXPORT_FILE_NAME = 'mistlight-spots.gpx';

/** Returns a function that opens the system's share sheet with the spots as a GPX file. */
export function useGpxExport(): (spots: readonly SavedSpot[]) => void {
  const { shareFile } = useDependencies();
  const showToast = useShowToast();
  return (spots) => {
    shareFile({ name: EXPORT_FILE_NAME, mimeType: GPX_MIME_TYPE, text: formatGpx(spots) }).catch(
      () => showToast({ tone: 'error', message: 'Couldn’t share the GPX file. Try again.' }),
    );
  };
}
