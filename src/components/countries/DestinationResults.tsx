import { Text, View } from 'react-native';

import { type Destination, DESTINATIONS, getFlagEmoji } from '@/domain/destinations/destination';
import type { RegionMatches } from '@/domain/destinations/searchDestinations';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';

import { ResultRow } from './ResultRow';
import { ResultSection } from './ResultSection';

const NO_MATCH_MESSAGE = 'No destination matches — try a country, an area or coordinates.';

interface DestinationResultsProps {
  regions: readonly RegionMatches[];
  onSelect: (destination: Destination) => void;
  onShowAll: () => void;
}

export function DestinationResults({ regions, onSelect, onShowAll }: DestinationResultsProps) {
  useAnnouncement(regions.length === 0 ? NO_MATCH_MESSAGE : null);

  if (regions.length === 0) {
    const illustration = (
      <View className="h-20 w-20 items-center justify-center rounded-full border border-cardBorder bg-card">
        <Icon name="map-search-outline" size={36} color="fog" />
      </View>
    );
    // Not centred in the screen, where the keyboard would cover it.
    return (
      <View className="pt-2">
        <EmptyState illustration={illustration} message={NO_MATCH_MESSAGE}>
          <Button label={`Show all ${DESTINATIONS.length}`} onPress={onShowAll} />
        </EmptyState>
      </View>
    );
  }

  return regions.map(({ region, matches }) => (
    <ResultSection key={region} title={region}>
      {matches.map(({ destination, highlights }, index) => (
        <ResultRow
          key={destination.code}
          // The system font, because Poppins has no flags.
          symbol={
            <Text allowFontScaling={false} className="text-2xl text-primary">
              {getFlagEmoji(destination)}
            </Text>
          }
          title={destination.name}
          subtitle={highlights.join(' · ')}
          hasDivider={index > 0}
          onPress={() => onSelect(destination)}
        />
      ))}
    </ResultSection>
  ));
}
