import { View } from 'react-native';

import {
  BLUE_MIN_ALTITUDE_DEG,
  GOLDEN_MAX_ALTITUDE_DEG,
  GOLDEN_MIN_ALTITUDE_DEG,
} from '@/domain/solar/altitudes';

import { Icon } from '../ui/Icon';

import { Definition, InfoCard, Paragraph } from './InfoCard';

export function LightCard() {
  return (
    <InfoCard icon="weather-sunset" color="golden" title="Golden and blue hour">
      <Paragraph>
        Sun times and directions are worked out on your phone, so they need no signal.
      </Paragraph>
      <Definition marker={<View className="h-5 w-5 rounded-md bg-golden" />} term="Golden hour">
        The sun is between {-GOLDEN_MIN_ALTITUDE_DEG}° below and {GOLDEN_MAX_ALTITUDE_DEG}° above
        the horizon.
      </Definition>
      <Definition marker={<View className="h-5 w-5 rounded-md bg-blue" />} term="Blue hour">
        The sun is {-GOLDEN_MIN_ALTITUDE_DEG}° to {-BLUE_MIN_ALTITUDE_DEG}° below the horizon. It
        often lasts only minutes.
      </Definition>
      <Definition
        marker={<Icon name="image-filter-hdr" color="secondary" />}
        term="Times assume a flat horizon"
      >
        Behind a ridge, the sun appears later and leaves earlier.
      </Definition>
      <Definition
        marker={<Icon name="compass-outline" color="secondary" />}
        term="Bearings are from true north"
      >
        A magnetic compass can differ by several degrees or more.
      </Definition>
    </InfoCard>
  );
}
