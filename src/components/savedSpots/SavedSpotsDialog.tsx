import { useServices } from '@/contexts/ServicesContext';
import { formatCoordinates } from '@/domain/geo/coordinates';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import { useDeleteSpot } from '@/hooks/savedSpots/useDeleteSpot';
import { useGpxExport } from '@/hooks/savedSpots/useGpxExport';
import type { ImportOutcome } from '@/hooks/savedSpots/useGpxImport';
import { useSavedSpots } from '@/hooks/savedSpots/useSavedSpots';

import { ImportResultDialog } from './ImportResultDialog';
import { MenuDialog, type MenuItem } from './MenuDialog';
import { NameDialog } from './NameDialog';

export type OpenDialog =
  | { kind: 'fileMenu' }
  | { kind: 'spotMenu'; spot: SavedSpot }
  | { kind: 'rename'; spot: SavedSpot }
  | { kind: 'importResult'; outcome: ImportOutcome };

interface SavedSpotsDialogProps {
  dialog: OpenDialog;
  onChange: (dialog: OpenDialog | null) => void;
  onImport: () => void;
}

/** Whichever dialog the Saved screen has open. */
export function SavedSpotsDialog({ dialog, onChange, onImport }: SavedSpotsDialogProps) {
  const { savedSpots } = useServices();
  const { spots } = useSavedSpots();
  const deleteSpot = useDeleteSpot();
  const exportSpots = useGpxExport();
  const closeDialog = () => onChange(null);

  switch (dialog.kind) {
    case 'fileMenu': {
      const importItem: MenuItem = {
        icon: 'tray-arrow-down',
        label: 'Import GPX',
        detail: 'Add the waypoints from a file',
        onPress: onImport,
      };
      const exportItem: MenuItem = {
        icon: 'tray-arrow-up',
        label: 'Export GPX',
        detail: 'Keep a backup or share your spots',
        onPress: () => exportSpots(spots),
      };
      return (
        <MenuDialog
          title="Import and export"
          subtitle="Your spots are stored only on this phone."
          items={spots.length > 0 ? [importItem, exportItem] : [importItem]}
          onClose={closeDialog}
        />
      );
    }
    case 'spotMenu': {
      const { spot } = dialog;
      const renameSpot = () => onChange({ kind: 'rename', spot });
      return (
        <MenuDialog
          title={spot.name}
          subtitle={formatCoordinates(spot)}
          items={[
            { icon: 'pencil-outline', label: 'Rename', onPress: renameSpot },
            {
              icon: 'trash-can-outline',
              label: 'Delete',
              isDestructive: true,
              onPress: () => deleteSpot(spot),
            },
          ]}
          onClose={closeDialog}
        />
      );
    }
    case 'rename':
      return (
        <NameDialog
          title="Rename spot"
          initialName={dialog.spot.name}
          onSubmit={(name) => savedSpots.renameSpot(dialog.spot.id, name)}
          onClose={closeDialog}
        />
      );
    case 'importResult':
      return <ImportResultDialog outcome={dialog.outcome} onClose={closeDialog} />;
  }
}
