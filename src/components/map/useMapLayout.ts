import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useElementSize } from '@/hooks/useElementSize';

import { computeMapLayout, ESTIMATED_HEADER_SIZE, ESTIMATED_PANEL_SIZE } from './mapLayout';

/** Lays the map screen out from the measured header card, panel and sheet. */
export function useMapLayout() {
  const size = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [{ height: headerHeight }, handleHeaderCardLayout] = useElementSize(ESTIMATED_HEADER_SIZE);
  const [{ height: panelHeight }, handlePanelLayout] = useElementSize(ESTIMATED_PANEL_SIZE);
  const [sheetHeight, setSheetHeight] = useState(0);
  const layout = useMemo(
    () => computeMapLayout({ size, insets, headerHeight, panelHeight, sheetHeight }),
    [size, insets, headerHeight, panelHeight, sheetHeight],
  );
  return { size, layout, sheetHeight, setSheetHeight, handleHeaderCardLayout, handlePanelLayout };
}
