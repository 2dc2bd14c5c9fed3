import type { PropsWithChildren, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { LocateMe } from '@/hooks/map/useLocateMe';

import { DataCredit } from '../forecast/DataCredit';
import { IconButton } from '../ui/IconButton';

interface MapBottomBarProps {
  bottom: number;
  notice: ReactNode;
  onNoticeLayout: (event: LayoutChangeEvent) => void;
  locateMe: LocateMe;
}

/** The panel, passed as `children`, under the data credit, the notice and the locate button. */
export function MapBottomBar(props: PropsWithChildren<MapBottomBarProps>) {
  const { bottom, notice, onNoticeLayout, locateMe, children } = props;
  return (
    <View pointerEvents="box-none" className="absolute left-0 right-0" style={{ bottom }}>
      {/* Overlaps the empty upper part of the credit's touch target. */}
      <View pointerEvents="box-none" className="z-10 -mb-4 flex-row items-end gap-2 px-4">
        <View pointerEvents="box-none" className="flex-1" onLayout={onNoticeLayout}>
          {notice}
        </View>
        {locateMe.isAvailable && (
          <IconButton
            icon="crosshairs-gps"
            label="Locate me"
            isBusy={locateMe.isLocating}
            onPress={locateMe.locateUser}
          />
        )}
      </View>
      <View pointerEvents="box-none" className="items-end px-4 pb-1">
        <DataCredit isOverMap />
      </View>
      {children}
    </View>
  );
}
