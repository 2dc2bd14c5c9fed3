import { Pressable } from 'react-native';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline';
  icon?: IconName;
  iconColor?: ColorName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  className?: string;
}

const VARIANT_CLASSES = { primary: 'border-primary bg-primary', outline: 'border-white/25' };

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  accessibilityLabel = label,
  isDisabled = false,
  className = '',
}: ButtonProps) {
  const color = variant === 'primary' ? 'inverse' : 'primary';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-full border px-4 py-2 active:opacity-60 ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : 'opacity-100'} ${className}`}
    >
      {icon && <Icon name={icon} size={18} color={iconColor ?? color} />}
      <AppText variant="control" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
