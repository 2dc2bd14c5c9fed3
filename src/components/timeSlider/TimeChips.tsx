import { useEffect, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { EventOutlook } from '@/domain/bestPlaces/listEventOutlooks';
import { formatWeekdayAndTime } from '@/domain/time/formatTime';
import type { PlaceZone } from '@/domain/time/placeZone';
import { useWindowStartMs } from '@/hooks/useNow';
import { useSelectTime, useSettledTimeMs } from '@/hooks/useSelectedTime';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { describeRating, RatingLabel } from '../forecast/RatingLabel';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { TimeChip } from './TimeChip';

/** The width of the previous chip that stays visible when the row scrolls to the selected one. */
const SCROLL_MARGIN = 64;

/** One-tap chips for now and for each coming sunrise and sunset, with its best values in view. */
export function TimeChips({ outlooks, zone }: { outlooks: EventOutlook[]; zone: PlaceZone }) {
  const { uses24HourClock } = useLocalePreferences();
  const windowStartMs = useWindowStartMs();
  const settledTimeMs = useSettledTimeMs();
  const selectTime = useSelectTime();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByIndex = useRef(new Map<number, number>());
  const selectedIndex = [windowStartMs, ...outlooks.map(({ stepTimeMs }) => stepTimeMs)].indexOf(
    settledTimeMs,
  );

  useEffect(() => {
    const offset = offsetsByIndex.current.get(selectedIndex);
    if (offset === undefined) return;
    const x = Math.max(0, offset - SCROLL_MARGIN);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, isMotionReduced]);

  const recordOffset = (index: number, { nativeEvent }: LayoutChangeEvent) =>
    offsetsByIndex.current.set(index, nativeEvent.layout.x);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="flex-1 rounded-control"
      contentContainerClassName="gap-1.5"
    >
      <TimeChip
        label="Now"
        isSelected={settledTimeMs === windowStartMs}
        onPress={() => selectTime(windowStartMs)}
        onLayout={(event) => recordOffset(0, event)}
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
            onLayout={(layoutEvent) => recordOffset(index + 1, layoutEvent)}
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
