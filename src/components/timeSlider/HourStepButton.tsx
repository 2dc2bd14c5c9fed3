import { Pressable } from 'react-native';

import { LAST_HOUR_INDEX } from '@/domain/time/forecastWindow';
import { useHourSelection } from '@/hooks/map/useHourSelection';

import { AppText } from '../ui/AppText';

export function HourStepButton({ step }: { step: -1 | 1 }) {
  const [hourIndex, selectHour] = useHourSelection();
  const nextIndex = hourIndex + step;
  const isDisabled = nextIndex < 0 || nextIndex > LAST_HOUR_INDEX;
  return (
    <Pressable
      role="button"
      aria-label={step < 0 ? 'One hour back' : 'One hour forward'}
      disabled={isDisabled}
      hitSlop={4}
      onPress={() => selectHour(nextIndex)}
      className={`min-h-12 min-w-12 items-center justify-center rounded-full bg-white/10 px-1 active:bg-day ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <AppText variant="label">{step < 0 ? '−1h' : '+1h'}</AppText>
    </Pressable>
  );
}
