import { type PropsWithChildren, useCallback, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDependencies } from '@/contexts/DependenciesContext';
import { radii } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** A shorter swipe reveals the Delete button. A longer one deletes on release. */
const FULL_SWIPE_DISTANCE = 170;
/** Only a leftward swipe is ours: a rightward one is iOS's back gesture, unless the row is open. */
const DISABLED_DRAG_OFFSET = 10_000;

interface DeleteActionProps {
  translationX: SharedValue<number>;
  isRevealed: boolean;
  onFullSwipeChange: (isFullSwipe: boolean) => void;
  onPress: () => void;
}

function DeleteAction({ translationX, isRevealed, onFullSwipeChange, onPress }: DeleteActionProps) {
  useAnimatedReaction(
    () => translationX.get() < -FULL_SWIPE_DISTANCE,
    (isFullSwipe, wasFullSwipe) => {
      if (isFullSwipe !== (wasFullSwipe ?? false)) scheduleOnRN(onFullSwipeChange, isFullSwipe);
    },
  );
  return (
    <View aria-hidden={!isRevealed} className="w-24">
      {/* Extends under the row, so that a long swipe uncovers no gap. */}
      <View className="absolute bottom-0 right-0 top-0 w-[480px] bg-destructive" />
      <Pressable
        role="button"
        aria-label="Delete"
        disabled={!isRevealed}
        onPress={onPress}
        className="flex-1 items-center justify-center gap-1 active:opacity-60"
      >
        <Icon name="trash-can-outline" size={24} />
        <AppText variant="label">Delete</AppText>
      </Pressable>
    </View>
  );
}

interface SwipeToDeleteProps extends PropsWithChildren {
  /** True from the start of a swipe until the row has closed. Setting it to false closes the row. */
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
  onDelete: () => void;
}

export function SwipeToDelete({
  isSwiped,
  onSwipedChange,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const { haptics } = useDependencies();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isFullSwipeRef = useRef(false);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  const handleFullSwipeChange = useCallback(
    (isFullSwipe: boolean) => {
      isFullSwipeRef.current = isFullSwipe;
      if (isFullSwipe) haptics.playTick();
    },
    [haptics],
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      containerStyle={{ borderRadius: parseFloat(radii.card) }}
      dragOffsetFromLeftEdge={isSwiped ? undefined : DISABLED_DRAG_OFFSET}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableWillOpen={() => {
        if (isFullSwipeRef.current) onDelete();
      }}
      onSwipeableClose={() => onSwipedChange(false)}
      renderRightActions={(_progress, translationX) => (
        <DeleteAction
          translationX={translationX}
          isRevealed={isSwiped}
          onFullSwipeChange={handleFullSwipeChange}
          onPress={onDelete}
        />
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
