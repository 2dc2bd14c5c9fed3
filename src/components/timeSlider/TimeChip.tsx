import type { PropsWithChildren } from 'react';
import { type LayoutChangeEvent, Pressable } from 'react-native';

interface TimeChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function TimeChip(props: PropsWithChildren<TimeChipProps>) {
  const { label, isSelected, onPress, onLayout, children } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      className={`min-h-12 items-center justify-center rounded-control border px-2.5 py-1 active:opacity-60 ${isSelected ? 'border-golden bg-warningTint' : 'border-cardBorder bg-card'}`}
    >
      {children}
    </Pressable>
  );
}
