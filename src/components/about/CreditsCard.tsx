import { Pressable, View } from 'react-native';

import { useOpenUrl } from '@/hooks/useOpenUrl';

import { OPEN_METEO_URL } from '../forecast/DataCredit';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { InfoCard, Paragraph } from './InfoCard';

const LINKS = [
  { label: 'Weather data by Open-Meteo.com', url: OPEN_METEO_URL },
  { label: 'Weather licence: CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  {
    label: 'Time zones: © OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { label: 'Poppins: SIL Open Font License', url: 'https://openfontlicense.org/' },
  {
    label: 'Material Design Icons: Apache 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
];

export function CreditsCard() {
  const openUrl = useOpenUrl();
  return (
    <InfoCard icon="book-open-outline" color="blueText" title="Data and licences">
      <Paragraph>
        Mistlight derives the fog score from Open-Meteo’s forecasts; it is not one of their values.
        Sun times use the NOAA solar equations.
      </Paragraph>
      <View className="-mb-2">
        {LINKS.map(({ label, url }) => (
          <Pressable
            key={url}
            role="link"
            onPress={() => openUrl(url)}
            className="min-h-12 flex-row items-center gap-3 border-t border-white/10 py-2 active:opacity-60"
          >
            <AppText variant="label" className="flex-1">
              {label}
            </AppText>
            <Icon name="open-in-new" size={18} color="secondary" />
          </Pressable>
        ))}
      </View>
    </InfoCard>
  );
}
