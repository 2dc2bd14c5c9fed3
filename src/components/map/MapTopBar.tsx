import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';

const ROUTE_BUTTONS = [
  { route: 'Countries', icon: 'earth', label: 'Countries' },
  { route: 'SavedSpots', icon: 'bookmark-outline', label: 'Saved spots' },
  { route: 'About', icon: 'information-variant', label: 'About' },
] as const;

interface MapTopBarProps {
  top: number;
  onNavigate: (route: (typeof ROUTE_BUTTONS)[number]['route']) => void;
}

/** The header, passed as `children`, beside the buttons that open the other screens. */
export function MapTopBar({ top, onNavigate, children }: PropsWithChildren<MapTopBarProps>) {
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-4 right-4 flex-row items-start gap-2"
      style={{ top }}
    >
      {children}
      <View pointerEvents="box-none" className="gap-2">
        {ROUTE_BUTTONS.map(({ route, icon, label }) => (
          <IconButton key={route} icon={icon} label={label} onPress={() => onNavigate(route)} />
        ))}
      </View>
    </View>
  );
}
