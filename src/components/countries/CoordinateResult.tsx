import { View } from 'react-native';

import type {
  CoordinateInput,
  CoordinateProblem,
} from '@/domain/coordinateInput/parseCoordinateInput';
import { type Coordinates, formatCoordinates } from '@/domain/geo/coordinates';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';

import { ResultRow } from './ResultRow';
import { ResultSection } from './ResultSection';

const PROBLEM_MESSAGES: Record<CoordinateProblem, string> = {
  incomplete: 'That reads as one number. Add a space, then the longitude.',
  unreadable: 'Can’t read that as one latitude and one longitude.',
  ambiguousSplit: 'It isn’t clear where the latitude ends. Put a semicolon after it.',
  ambiguousLetter: '“O” is east in some languages and west in others. Use E or W.',
  missingHemisphere: 'Only one number has a letter. Give both one: N or S, and E or W.',
  sameAxis: 'One number needs N or S, and the other E or W.',
  signWithHemisphere: 'Use a minus sign or a letter (N, S, E, W), not both.',
  minutesOutOfRange: 'Minutes and seconds must be under 60.',
  latitudeOutOfRange: 'Latitude can’t be more than 90°. Is the longitude first by mistake?',
  longitudeOutOfRange: 'Longitude can’t be more than 180° east or west.',
  geoUriWithoutCoordinates: 'This geo: link has no coordinates in it.',
};

const EXAMPLES = [
  { format: 'Decimal', text: '54.45, -3.05' },
  { format: 'With letters', text: '54.45 N, 3.05 W' },
  { format: 'With minutes', text: '54°27\'00"N 3°03\'00"W' },
  { format: 'Link', text: 'geo:54.45,-3.05' },
];

interface CoordinateResultProps {
  input: CoordinateInput;
  onSelect: (coordinates: Coordinates) => void;
}

export function CoordinateResult({ input, onSelect }: CoordinateResultProps) {
  if (input.status === 'valid') {
    return (
      <ResultSection title="Coordinates">
        <ResultRow
          symbol={<Icon name="map-marker-outline" size={24} color="fog" />}
          title={formatCoordinates(input.coordinates)}
          subtitle="Drop a pin here"
          onPress={() => onSelect(input.coordinates)}
        />
      </ResultSection>
    );
  }

  // Every pair passes through this state while it is typed, so it is not shown as an error.
  const isIncomplete = input.problem === 'incomplete';
  return (
    <View className="pt-3">
      <Banner
        icon={isIncomplete ? 'information-outline' : 'alert-circle-outline'}
        tone={isIncomplete ? 'info' : 'warning'}
        message={PROBLEM_MESSAGES[input.problem]}
      />
      <ResultSection title="Ways to write coordinates">
        <View className="gap-2.5 p-4">
          {EXAMPLES.map(({ format, text }) => (
            <View key={format} accessible className="flex-row flex-wrap justify-between gap-x-3">
              <AppText variant="caption" color="secondary">
                {format}
              </AppText>
              <AppText variant="label">{text}</AppText>
            </View>
          ))}
        </View>
      </ResultSection>
    </View>
  );
}
