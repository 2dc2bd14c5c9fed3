import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, ramps } from '@/theme';

const ASPECT_RATIO = 240 / 160;

/** A pin on a ridge above a valley of fog at sunrise. */
export function MistyValleyIllustration({ height }: { height: number }) {
  return (
    <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 240 160" aria-hidden>
      <Defs>
        <LinearGradient id="valley-sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.backdrop} />
          <Stop offset="0.32" stopColor={ramps.high[0]} />
          <Stop offset="0.52" stopColor={ramps.high[1]} />
          <Stop offset="0.68" stopColor={ramps.high[2]} />
        </LinearGradient>
        <LinearGradient id="valley-fog" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={ramps.fog[2]} stopOpacity={0.9} />
          <Stop offset="0.35" stopColor={ramps.fog[1]} stopOpacity={0.8} />
          <Stop offset="1" stopColor={ramps.fog[0]} stopOpacity={0.6} />
        </LinearGradient>
        <ClipPath id="valley-frame">
          <Rect width="240" height="160" rx="28" />
        </ClipPath>
      </Defs>
      <G clipPath="url(#valley-frame)">
        <Rect width="240" height="160" fill="url(#valley-sky)" />
        <Circle cx="152" cy="88" r="32" fill={colors.sunrise} opacity={0.18} />
        <Circle cx="152" cy="88" r="19" fill={colors.sunrise} />
        <Path
          d="M128 34h56M158 44h54M26 28h36"
          stroke={ramps.high[2]}
          strokeOpacity={0.55}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path d="M0 92l30-16 30 14 42-14 44 24 26-6 34-24 34 20v70H0z" fill={colors.backdrop} />
        <Path d="M0 112q30-10 60-3t60-1 60 0 60-4v56H0z" fill="url(#valley-fog)" />
        <Path
          d="M140 120h44M168 129h50"
          stroke={colors.primary}
          strokeOpacity={0.6}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path d="M0 124l28-10 38-20 30 24 26 10 30 18 42 4 46-12v22H0z" fill={colors.raised} />
        <Path d="M66 94c-9-12-15-20-15-28a15 15 0 0 1 30 0c0 8-6 16-15 28z" fill={colors.primary} />
        <Circle cx="66" cy="66" r="5.5" fill={colors.backdrop} />
      </G>
    </Svg>
  );
}
