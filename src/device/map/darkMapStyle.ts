import type { MapStyleElement } from 'react-native-maps';

import { colors } from '@/theme';

function setColor(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function hideElement(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Grey only, so that every colour on the map is a forecast. Later rules override earlier ones. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  setColor('all', 'geometry', colors.mapLand),
  setColor('landscape.natural.terrain', 'geometry', colors.mapTerrain),
  setColor('poi.park', 'geometry', colors.mapTerrain),
  setColor('water', 'geometry', colors.mapWater),
  setColor('road', 'geometry.fill', colors.mapRoad),
  hideElement('road', 'geometry.stroke'),
  setColor('administrative.country', 'geometry.stroke', colors.mapCoast),
  setColor('administrative.province', 'geometry.stroke', colors.mapRoad),

  setColor('all', 'labels.text.fill', colors.secondary),
  setColor('all', 'labels.text.stroke', colors.mapWater),
  setColor('administrative.locality', 'labels.text.fill', colors.primary),
  setColor('water', 'labels.text.fill', colors.mapCoast),
  hideElement('all', 'labels.icon'),
  hideElement('poi.business', 'all'),
  hideElement('transit', 'all'),
];
