import type { Conditions } from '@/domain/spot/conditions';
import { formatFogDuration, type TimeFormat } from '@/domain/spot/formatSpotTimes';

import { CautionNote, ForecastNote } from '../forecast/ForecastNote';

interface ConditionNotesProps {
  conditions: Conditions;
  timeFormat: TimeFormat;
}

/** The cautions and the fog's duration, as items of the parent's row. */
export function ConditionNotes({ conditions, timeFormat }: ConditionNotesProps) {
  const { cautions, fogDuration } = conditions;
  return (
    <>
      {cautions.map((caution) => (
        <CautionNote key={caution} caution={caution} />
      ))}
      {fogDuration && (
        <ForecastNote
          icon="clock-outline"
          color="fog"
          label={formatFogDuration(fogDuration, timeFormat)}
        />
      )}
    </>
  );
}
