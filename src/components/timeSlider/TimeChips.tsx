import { useEffect, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { EventOutlook } from '@/domain/bestPlaces/listEventOutlooks';
import { formatWeekdayAndTime } from '@/domain/time/formatTime';
import type { PlaceZone } from '@/domain/time/placeZone';
import { useElementSize } from '@/hooks/useElementSize';
import { useWindowStartMs } from '@/hooks/useNow';
import { useSelectTime, useSettledTimeMs } from '@/hooks/useSelectedTime';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { describeRating, RatingLabel } from '../forecast/RatingLabel';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { TimeChip } from './TimeChip';

/** One-tap chips for now and for each coming sunrise and sunset, with its best values in view. */
export function TimeChips({ outlooks, zone }: { outlooks: EventOutlook[]; zone: PlaceZone }) {
  const { uses24HourClock } = useLocalePreferences();
  const windowStartMs = useWindowStartMs();
  const settledTimeMs = useSettledTimeMs();
  const selectTime = useSelectTime();
  const isMotionReduced = useReducedMotion();
  const [{ width }, handleLayout] = useElementSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const middlesByIndex = useRef(new Map<number, number>());
  const selectedIndex = [windowStartMs, ...outlooks.map(({ stepTimeMs }) => stepTimeMs)].indexOf(
    settledTimeMs,
  );

  useEffect(() => {
    const middleX = middlesByIndex.current.get(selectedIndex);
    if (middleX === undefined) return;
    const x = Math.max(0, middleX - width / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, width, isMotionReduced]);

  const recordMiddle = (index: number, { nativeEvent: { layout } }: LayoutChangeEvent) =>
    middlesByIndex.current.set(index, layout.x + layout.width / 2);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleLayout}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="flex-1 rounded-control"
      contentContainerClassName="gap-1.5"
    >
      <TimeChip
        label="Now"
        isSelected={settledTimeMs === windowStartMs}
        onPress={() => selectTime(windowStartMs)}
        onLayout={(event) => recordMiddle(0, event)}
      >
        <AppText variant="label">Now</AppText>
      </TimeChip>
      {outlooks.map(({ event, stepTimeMs, ratings }, index) => {
        const { label, icon, color } = SUN_EVENT_APPEARANCE[event.kind];
        const time = formatWeekdayAndTime(event.timeMs, zone, uses24HourClock);
        const bestValues = ratings.map((rating) => `, best ${describeRating(rating)}`).join('');
        return (
          <TimeChip
            key={index}
            label={`${label} ${time}${bestValues}`}
            isSelected={settledTimeMs === stepTimeMs}
            onPress={() => selectTime(stepTimeMs)}
            onLayout={(layoutEvent) => recordMiddle(index + 1, layoutEvent)}
          >
            <View className="flex-row items-center gap-1.5">
              <Icon name={icon} color={color} size={15} />
              <AppText variant="label">{time}</AppText>
            </View>
            <View className="flex-row gap-2">
              {ratings.map((rating) => (
                <RatingLabel key={rating.metric} rating={rating} size="small" />
              ))}
            </View>
          </TimeChip>
        );
      })}
    </ScrollView>
  );
}
