import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Under this width, the rows of the sheet and the panel do not fit on one line. */
const REGULAR_SCREEN_MIN_WIDTH = 375;

export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < REGULAR_SCREEN_MIN_WIDTH;
}
