import { CautionNote, LowConfidenceNote } from '../forecast/ForecastNote';

import type { Caveats } from './rowText';

/** Renders into its parent's row. */
export function CaveatNotes({ cautions, isLowConfidence }: Caveats) {
  return (
    <>
      {cautions.map((caution) => (
        <CautionNote key={caution} caution={caution} />
      ))}
      {isLowConfidence && <LowConfidenceNote />}
    </>
  );
}
