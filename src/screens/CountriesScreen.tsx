import { useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoordinateResult } from '@/components/countries/CoordinateResult';
import { DestinationResults } from '@/components/countries/DestinationResults';
import { SearchField } from '@/components/countries/SearchField';
import { ScreenBackdrop } from '@/components/ui/ScreenBackdrop';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScreenToolbar } from '@/components/ui/ScreenToolbar';
import { useUiState } from '@/contexts/uiStore';
import { parseCoordinateInput } from '@/domain/coordinateInput/parseCoordinateInput';
import { type Destination, DESTINATIONS } from '@/domain/destinations/destination';
import { searchDestinations } from '@/domain/destinations/searchDestinations';
import type { Coordinates } from '@/domain/geo/coordinates';
import { SCREEN_MARGIN } from '@/theme';
import type { ScreenProps } from '@/types/routes';

/** Below this height, the title would push the first result under the keyboard. */
const MIN_HEIGHT_FOR_TITLE = 700;

export function CountriesScreen({ navigation }: ScreenProps<'Countries'>) {
  const moveCamera = useUiState((state) => state.moveCamera);
  const setPin = useUiState((state) => state.setPin);
  const openSpot = useUiState((state) => state.openSpot);
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  const coordinateInput = parseCoordinateInput(query);
  const regions = searchDestinations(query);

  function handleSelectDestination({ lat, lon, zoom }: Destination) {
    Keyboard.dismiss();
    setPin(null);
    moveCamera({ center: { lat, lon }, zoom });
    navigation.goBack();
  }

  function handleSelectCoordinates(coordinates: Coordinates) {
    Keyboard.dismiss();
    openSpot(coordinates);
    navigation.goBack();
  }

  function handleSubmit() {
    const [match, otherMatch] = regions.flatMap(({ matches }) => matches);
    if (coordinateInput?.status === 'valid') handleSelectCoordinates(coordinateInput.coordinates);
    else if (match && !otherMatch) handleSelectDestination(match.destination);
  }

  return (
    <ScreenBackdrop>
      <ScreenToolbar onBack={navigation.goBack} />
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        indicatorStyle="white"
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
      >
        {(query === '' || height >= MIN_HEIGHT_FOR_TITLE) && (
          <ScreenTitle
            title="Countries"
            subtitle={`${DESTINATIONS.length} destinations, available offline`}
          />
        )}
        <SearchField query={query} onChangeQuery={setQuery} onSubmit={handleSubmit} />
        {coordinateInput ? (
          <CoordinateResult input={coordinateInput} onSelect={handleSelectCoordinates} />
        ) : (
          <DestinationResults
            regions={regions}
            onSelect={handleSelectDestination}
            onShowAll={() => setQuery('')}
          />
        )}
      </ScrollView>
    </ScreenBackdrop>
  );
}
