import type { Size } from '@/domain/geo/viewport';
import { colors } from '@/theme';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, type PathProps } from 'react-native-svg';

import type { ShapeLayer } from './mapTile';
import type { PositionedTile } from './tileLayout';

/** In drawing order. `strokeWidth` is in dp. */
const LAYERS: { name: ShapeLayer; strokeWidth: number; style: PathProps }[] = [
  { name: 'land', strokeWidth: 0, style: { fill: colors.mapLand } },
  { name: 'rivers', strokeWidth: 1, style: { stroke: colors.mapWater, strokeOpacity: 0.6 } },
  { name: 'lakes', strokeWidth: 0, style: { fill: colors.mapWater } },
  { name: 'borders', strokeWidth: 0.8, style: { stroke: colors.mapCoast, strokeOpacity: 0.6 } },
  { name: 'coasts', strokeWidth: 0.8, style: { stroke: colors.mapCoast, strokeOpacity: 0.85 } },
];

interface BaseMapProps {
  tiles: readonly PositionedTile[];
  size: Size;
}

export const BaseMap = memo(function BaseMap({ tiles, size }: BaseMapProps) {
  return (
    <Svg {...size} style={StyleSheet.absoluteFill} aria-hidden>
      {LAYERS.map(({ name, strokeWidth, style }) => (
        <G key={name} fill="none" strokeLinejoin="round" {...style}>
          {tiles.map(({ key, tile, x, y, scale }) => (
            <Path
              key={key}
              d={tile.paths[name]}
              transform={`translate(${x} ${y}) scale(${scale})`}
              strokeWidth={strokeWidth / scale}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
});
