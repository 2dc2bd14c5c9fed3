import { clamp } from '@/domain/math';

export const PEEK_INDEX = 0;
export const EXPANDED_INDEX = 1;
export const HANDLE_HEIGHT = 20;

const MIN_PEEK_FRACTION = 0.45;
const MAX_PEEK_FRACTION = 0.66;
/** Leaves a strip of map in which the pin stays visible. */
const EXPANDED_FRACTION = 0.76;
const SUMMARY_MARGIN = 10;

/** The peek grows to show the whole summary on a short screen or with large text. */
export function computeSnapHeights(
  screenHeight: number,
  summaryHeight: number,
  bottomInset: number,
): [peek: number, expanded: number] {
  const requiredHeight = HANDLE_HEIGHT + summaryHeight + SUMMARY_MARGIN + bottomInset;
  const peekHeight = clamp(
    requiredHeight,
    screenHeight * MIN_PEEK_FRACTION,
    screenHeight * MAX_PEEK_FRACTION,
  );
  return [Math.round(peekHeight), Math.round(screenHeight * EXPANDED_FRACTION)];
}
