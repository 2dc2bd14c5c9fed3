import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import type { SpotReport } from '@/domain/spot/spotReport';
import type { ForecastQuery } from '@/hooks/forecast/forecastQuery';
import { useSelectTime } from '@/hooks/useSelectedTime';

import { ForecastProblemBanner } from '../forecast/ForecastProblemBanner';

import { DayList } from './DayList';
import { SelectedHourCard } from './SelectedHourCard';
import { SpotActions } from './SpotActions';
import { SpotFooter } from './SpotFooter';
import { SpotHeader } from './SpotHeader';

interface SpotContentProps {
  report: SpotReport;
  forecast: ForecastQuery<ForecastPoint | null>;
  isPeeking: boolean;
  /** The summary is the header, the main buttons and the selected hour. */
  onSummaryHeightChange: (height: number) => void;
  onSave: () => void;
  onLower: () => void;
  onClose: () => void;
}

export function SpotContent(props: SpotContentProps) {
  const { report, forecast, isPeeking, onSummaryHeightChange, onSave, onLower, onClose } = props;
  const { bottom: bottomInset } = useSafeAreaInsets();

  const handleSummaryLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    onSummaryHeightChange(nativeEvent.layout.height);

  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => {
    if (isPeeking) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isPeeking]);

  const selectTime = useSelectTime();
  const showTimeOnMap = (timeMs: number) => {
    selectTime(timeMs);
    onLower();
  };

  const hasData = report.point !== null;
  const banner = forecast.problem && (
    <ForecastProblemBanner
      problem={forecast.problem}
      hasData={hasData}
      onRetry={() => void forecast.refresh()}
    />
  );

  return (
    // The header scrolls too: with large text on a short screen, it would leave no room if fixed.
    <BottomSheetScrollView ref={scrollViewRef} showsVerticalScrollIndicator={false}>
      <View className="gap-2.5 px-4" style={{ paddingBottom: bottomInset }}>
        <View className="gap-2.5" onLayout={handleSummaryLayout}>
          <SpotHeader report={report} onClose={onClose} />
          <SpotActions report={report} onSave={onSave} onSelectTime={showTimeOnMap} />
          {banner && !hasData ? (
            banner
          ) : (
            <SelectedHourCard report={report} isLoading={forecast.isLoading} />
          )}
        </View>
        {hasData && banner}
        <DayList report={report} isLoading={forecast.isLoading} onSelectTime={showTimeOnMap} />
        <SpotFooter report={report} />
      </View>
    </BottomSheetScrollView>
  );
}
