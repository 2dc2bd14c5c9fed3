import { View } from 'react-native';

import { MAX_READ_WAYPOINT_COUNT } from '@/domain/gpx/parseGpx';
import type { ImportReport } from '@/domain/savedSpots/planImport';
import { MAX_SPOT_COUNT } from '@/domain/savedSpots/savedSpot';
import { MAX_NAME_LENGTH, shortenName } from '@/domain/savedSpots/spotName';
import type { ImportOutcome } from '@/hooks/savedSpots/useGpxImport';
import type { ColorName } from '@/theme';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon, type IconName } from '../ui/Icon';

const LISTED_NAME_COUNT = 3;

interface ReportLine {
  icon: IconName;
  color: ColorName;
  /** Follows the number of names. */
  label: string;
  names: readonly string[];
}

function listReportLines(report: ImportReport): ReportLine[] {
  const { alreadySaved, repeated, invalidCoordinates, limitReached } = report.skippedNames;
  const changed = { icon: 'pencil-outline', color: 'secondary' } as const;
  const skipped = { icon: 'minus-circle-outline', color: 'secondary' } as const;
  const warning = { icon: 'alert-circle-outline', color: 'warning' } as const;
  const lines: ReportLine[] = [
    { icon: 'check-circle-outline', color: 'badgeHigh', label: 'added', names: report.addedNames },
    {
      ...changed,
      label: `shortened to ${MAX_NAME_LENGTH} characters`,
      names: report.shortenedNames,
    },
    { ...changed, label: 'had no name, so coordinates are used', names: report.generatedNames },
    {
      ...warning,
      label: 'lost letters, because the file isn’t UTF-8 text',
      names: report.misencodedNames,
    },
    { ...skipped, label: 'skipped: already saved', names: alreadySaved },
    { ...skipped, label: 'skipped: same place twice in the file', names: repeated },
    { ...warning, label: 'skipped: no valid coordinates', names: invalidCoordinates },
    { ...warning, label: `skipped: your list is full at ${MAX_SPOT_COUNT}`, names: limitReached },
  ];
  return lines.filter(({ names }) => names.length > 0);
}

function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, LISTED_NAME_COUNT).map(shortenName).join(' · ');
  const remainingCount = names.length - LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${listedNames} and ${remainingCount} more` : listedNames;
}

function formatTitle(outcome: ImportOutcome): string {
  if (outcome.status === 'refused') return 'Nothing imported';
  const addedCount = outcome.report.addedNames.length;
  if (addedCount === 0) return 'No new spots';
  return `${addedCount} ${addedCount === 1 ? 'spot' : 'spots'} imported`;
}

interface ImportResultDialogProps {
  outcome: ImportOutcome;
  onClose: () => void;
}

export function ImportResultDialog({ outcome, onClose }: ImportResultDialogProps) {
  return (
    <Dialog title={formatTitle(outcome)} subtitle={outcome.fileName} onDismissRequest={onClose}>
      {outcome.status === 'refused' ? (
        <AppText>{outcome.message}</AppText>
      ) : (
        listReportLines(outcome.report).map(({ icon, color, label, names }) => (
          <View key={label} accessible className="flex-row gap-2.5">
            <Icon name={icon} color={color} />
            <View className="flex-1">
              <AppText variant="control">{`${names.length} ${label}`}</AppText>
              <AppText variant="caption" color="secondary">
                {formatNames(names)}
              </AppText>
            </View>
          </View>
        ))
      )}
      {outcome.status === 'imported' && outcome.unreadCount > 0 && (
        <AppText color="warning">
          {`${outcome.unreadCount} more skipped: only a file’s first ${MAX_READ_WAYPOINT_COUNT} waypoints are read.`}
        </AppText>
      )}
      <Button label="OK" onPress={onClose} className="mt-1" />
    </Dialog>
  );
}
