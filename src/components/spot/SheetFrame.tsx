import { type BottomSheetBackgroundProps, useBottomSheet } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { Pressable, View } from 'react-native';

import { EXPANDED_INDEX, HANDLE_HEIGHT, PEEK_INDEX } from './snapHeights';

const MAX_TAP_DISTANCE = 8;

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View pointerEvents="none" style={style}>
      <View className="-mx-px flex-1 rounded-t-panel border border-b-0 border-panelBorder bg-sheet" />
    </View>
  );
}

/** Also a button, for users who cannot drag. Its touch target overlaps the title. */
export function SheetHandle() {
  const { animatedIndex, animatedPosition, snapToIndex } = useBottomSheet();
  const pressPositionRef = useRef<number | null>(null);

  function toggleHeight() {
    // In a browser, a drag of the handle also ends as a press. A phone sends no pointer event.
    const position = animatedPosition.get();
    const dragDistance = Math.abs(position - (pressPositionRef.current ?? position));
    pressPositionRef.current = null;
    if (dragDistance > MAX_TAP_DISTANCE) return;
    snapToIndex(Math.round(animatedIndex.get()) === PEEK_INDEX ? EXPANDED_INDEX : PEEK_INDEX);
  }

  return (
    <View className="items-center" style={{ height: HANDLE_HEIGHT }}>
      <Pressable
        role="button"
        aria-label="Expand or lower the sheet"
        onPointerDown={() => (pressPositionRef.current = animatedPosition.get())}
        onPress={toggleHeight}
        className="h-11 w-32 items-center pt-2 active:opacity-50"
      >
        <View className="h-1 w-10 rounded-full bg-white/40" />
      </Pressable>
    </View>
  );
}
