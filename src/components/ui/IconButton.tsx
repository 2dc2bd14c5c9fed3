import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `plain` has no fill or border, for use inside a card. */
  variant?: 'round' | 'plain';
  isBusy?: boolean;
  isDisabled?: boolean;
}

const VARIANT_CLASSES = {
  round: 'h-12 w-12 border border-panelBorder bg-panel',
  plain: 'h-11 w-11',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  isBusy = false,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`items-center justify-center rounded-full active:bg-day ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={icon} size={22} color={variant === 'plain' ? 'secondary' : 'primary'} />
      )}
    </Pressable>
  );
}
