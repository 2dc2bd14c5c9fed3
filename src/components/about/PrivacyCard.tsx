import { Icon } from '../ui/Icon';

import { Definition, InfoCard, Paragraph } from './InfoCard';

export function PrivacyCard() {
  return (
    <InfoCard icon="shield-lock-outline" color="badgeHigh" title="Your privacy">
      <Paragraph>
        Mistlight collects nothing: no account, no tracking, no ads. Your spots are stored only on
        this phone. Two services that it uses do receive some data.
      </Paragraph>
      <Definition marker={<Icon name="cloud-outline" color="secondary" />} term="Open-Meteo">
        Receives your IP address and the coordinates of the map view, your pins and your saved
        spots. It may log them for 90 days.
      </Definition>
      <Definition marker={<Icon name="map-outline" color="secondary" />} term="Google Maps">
        Draws the map, and collects device and usage data as it does.
      </Definition>
    </InfoCard>
  );
}
