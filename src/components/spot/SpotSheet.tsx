import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUiState } from '@/contexts/uiStore';
import { type Coordinates, getCoordinatesKey } from '@/domain/geo/coordinates';
import { useBackButton } from '@/hooks/useBackButton';
import { useSpotReport } from '@/hooks/useSpotReport';
import { MOTION_DURATION_MS } from '@/theme';

import { SaveSpotDialog } from '../savedSpots/SaveSpotDialog';

import { SheetBackground, SheetHandle } from './SheetFrame';
import { computeSnapHeights, PEEK_INDEX } from './snapHeights';
import { SpotContent } from './SpotContent';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const EXIT_ANIMATION = SlideOutDown.duration(MOTION_DURATION_MS);

interface SpotSheetProps {
  /** Called with the height of the current snap point, and with 0 when the sheet closes. */
  onHeightChange: (heightDp: number) => void;
}

function OpenSpotSheet({ pin, onHeightChange }: SpotSheetProps & { pin: Coordinates }) {
  const setPin = useUiState((state) => state.setPin);
  const { report, forecast } = useSpotReport(pin);
  const [snapIndex, setSnapIndex] = useState(PEEK_INDEX);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const isNaming = useUiState((state) => state.isNamingPin);
  const setIsNaming = useUiState((state) => state.setIsNamingPin);

  const { height: screenHeight } = useSafeAreaFrame();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [peekHeight, expandedHeight] = computeSnapHeights(screenHeight, summaryHeight, bottomInset);
  const snapPoints = useMemo(() => [peekHeight, expandedHeight], [peekHeight, expandedHeight]);
  const isPeeking = snapIndex === PEEK_INDEX;
  const height = isPeeking ? peekHeight : expandedHeight;
  useEffect(() => onHeightChange(height), [height, onHeightChange]);
  useEffect(() => () => onHeightChange(0), [onHeightChange]);

  const closeSheet = () => setPin(null);
  useBackButton(useIsFocused(), closeSheet);

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <View
        aria-hidden={isNaming}
        collapsable={false}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          index={snapIndex}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enablePanDownToClose
          accessible={false}
          // TalkBack would otherwise stop at the default label and role, as a slider.
          accessibilityLabel={null}
          accessibilityRole={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          // Closing at the start of the animation leaves no time for a new pin to be lost with it.
          onAnimate={(_, toIndex) => toIndex < PEEK_INDEX && closeSheet()}
          onChange={(index) => (index < PEEK_INDEX ? closeSheet() : setSnapIndex(index))}
        >
          <View testID="spot-sheet" className="flex-1">
            <SpotContent
              key={getCoordinatesKey(pin)}
              report={report}
              forecast={forecast}
              isPeeking={isPeeking}
              onSummaryHeightChange={setSummaryHeight}
              onSave={() => setIsNaming(true)}
              onLower={() => setSnapIndex(PEEK_INDEX)}
              onClose={closeSheet}
            />
          </View>
        </BottomSheet>
      </View>
      {isNaming && (
        <SaveSpotDialog coordinates={pin} point={report.point} onClose={() => setIsNaming(false)} />
      )}
    </Animated.View>
  );
}

/** The bottom sheet for the pin. It fills its parent, and renders nothing without a pin. */
export function SpotSheet({ onHeightChange }: SpotSheetProps) {
  const pin = useUiState((state) => state.pin);
  return pin && <OpenSpotSheet pin={pin} onHeightChange={onHeightChange} />;
}
