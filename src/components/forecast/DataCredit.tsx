import { Pressable, View } from 'react-native';

import { useOpenUrl } from '@/hooks/useOpenUrl';

import { AppText } from '../ui/AppText';

export const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The link that Open-Meteo's licence requires beside its data. */
export function DataCredit({ isOverMap = false }: { isOverMap?: boolean }) {
  const openUrl = useOpenUrl();
  return (
    <Pressable
      role="link"
      onPress={() => openUrl(OPEN_METEO_URL)}
      className={`min-h-11 shrink items-center active:opacity-60 ${isOverMap ? 'justify-end' : 'justify-center'}`}
    >
      <View className={isOverMap ? 'rounded-control bg-panel px-2 py-0.5' : ''}>
        {/* Over the map, larger text would cover Google's logo. */}
        <AppText
          variant="micro"
          color="secondary"
          allowFontScaling={!isOverMap}
          className={isOverMap ? '' : 'underline'}
        >
          Weather data by Open-Meteo.com
        </AppText>
      </View>
    </Pressable>
  );
}
