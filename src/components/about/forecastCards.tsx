import { CONFIDENT_HOUR_COUNT } from '@/domain/time/forecastWindow';

import { InfoCard, Paragraph } from './InfoCard';

export function LimitsCard() {
  return (
    <InfoCard icon="terrain" color="blueText" title="What it cannot see">
      <Paragraph>
        The forecast divides the land into cells several kilometres wide, so it cannot see a single
        valley, lake or river bend. Nor can it tell whether a summit will be above the fog or in it.
      </Paragraph>
      <Paragraph>
        The map’s colours are blended between samples. Zoom in for closer ones, or drop a pin for
        that spot’s own forecast.
      </Paragraph>
    </InfoCard>
  );
}

export function HighCloudCard() {
  return (
    <InfoCard icon="weather-cloudy" color="highCloud" title="High cloud">
      <Paragraph>
        This is the share of the sky forecast to have thin, high cloud. It stays lit while the sun
        is just below the horizon, which is when it turns pink and orange. Cloud far away, toward
        the sun, can still block that light.
      </Paragraph>
    </InfoCard>
  );
}

export function GuidanceCard() {
  return (
    <InfoCard icon="compass-outline" color="badgeHigh" title="Guidance, not certainty">
      <Paragraph>
        Fog is hard to forecast. Anything more than {CONFIDENT_HOUR_COUNT} hours ahead is marked low
        confidence, so check again before you set out. Don’t rely on Mistlight for safety on the
        road, the hill or the water.
      </Paragraph>
    </InfoCard>
  );
}
