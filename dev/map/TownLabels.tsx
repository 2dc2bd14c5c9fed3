import type { ScreenPoint, Viewport } from '@/domain/geo/viewport';
import { colors, fonts } from '@/theme';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Text } from 'react-native-svg';

import type { PositionedTile } from './tileLayout';

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.5;
/** The minimum distances between two labels, in dp. */
const HORIZONTAL_GAP = 24;
const VERTICAL_GAP = 40;
/** Keeps labels off the data credits at the bottom of the padded area. */
const CREDIT_CLEARANCE = 32;
const LABEL_COLOR = '#DDE3EE';

interface Label extends ScreenPoint {
  key: string;
  name: string;
  population: number;
  width: number;
}

function isOverlapping(first: Label, second: Label): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + HORIZONTAL_GAP &&
    Math.abs(first.y - second.y) < VERTICAL_GAP
  );
}

function selectLabels(tiles: readonly PositionedTile[], viewport: Viewport): Label[] {
  const { camera, size, padding } = viewport;
  const candidates = tiles
    .flatMap(({ key, tile, x, y, scale }) =>
      tile.towns
        .filter(([, , , minZoom]) => minZoom <= camera.zoom)
        .map(([name, tileX, tileY, , population], index) => ({
          key: `${key}-${index}`,
          name,
          population,
          width: name.length * CHARACTER_WIDTH,
          x: x + tileX * scale,
          y: y + tileY * scale,
        })),
    )
    .filter(({ x, width }) => x > width / 2 && x < size.width - width / 2)
    .filter(({ y }) => y > VERTICAL_GAP && y < size.height - padding.bottom - CREDIT_CLEARANCE)
    .sort((left, right) => right.population - left.population);

  const labels: Label[] = [];
  for (const candidate of candidates) {
    if (!labels.some((label) => isOverlapping(label, candidate))) labels.push(candidate);
  }
  return labels;
}

interface TownLabelsProps {
  tiles: readonly PositionedTile[];
  viewport: Viewport;
}

export const TownLabels = memo(function TownLabels({ tiles, viewport }: TownLabelsProps) {
  const font = { fontFamily: fonts.regular, fontSize: FONT_SIZE, textAnchor: 'middle' } as const;
  return (
    <Svg {...viewport.size} style={StyleSheet.absoluteFill} aria-hidden>
      {selectLabels(tiles, viewport).map(({ key, name, x, y }) => (
        <G key={key} transform={`translate(${x} ${y})`} fill={LABEL_COLOR}>
          <Circle r={1.8} />
          <Text
            {...font}
            y={-6}
            stroke={colors.mapWater}
            strokeOpacity={0.7}
            strokeWidth={2.5}
            strokeLinejoin="round"
          >
            {name}
          </Text>
          <Text {...font} y={-6}>
            {name}
          </Text>
        </G>
      ))}
    </Svg>
  );
});
