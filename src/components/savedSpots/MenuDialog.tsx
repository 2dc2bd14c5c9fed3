import { Pressable, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon, type IconName } from '../ui/Icon';

export interface MenuItem {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuDialogProps {
  title: string;
  subtitle: string;
  items: readonly MenuItem[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
}

export function MenuDialog({ title, subtitle, items, onClose }: MenuDialogProps) {
  return (
    <Dialog title={title} subtitle={subtitle} onDismissRequest={onClose}>
      <View className="gap-2">
        {items.map(({ icon, label, detail, isDestructive, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            accessibilityHint={detail}
            onPress={() => {
              onClose();
              onPress();
            }}
            className="min-h-14 flex-row items-center gap-3 rounded-control bg-card px-4 py-2.5 active:bg-day"
          >
            <Icon name={icon} size={22} color={isDestructive ? 'error' : 'primary'} />
            <View className="flex-1">
              <AppText variant="control" color={isDestructive ? 'error' : 'primary'}>
                {label}
              </AppText>
              {detail !== undefined && (
                <AppText variant="caption" color="secondary">
                  {detail}
                </AppText>
              )}
            </View>
          </Pressable>
        ))}
      </View>
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Dialog>
  );
}
