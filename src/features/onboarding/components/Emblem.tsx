import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors, MARK, ramps } from '@/theme';

const ARROW_STROKE = {
  fill: 'none',
  strokeWidth: 9,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** Two bubbles passing each other: a conversation and a swap. */
export function Emblem({ size }: { readonly size: number }): ReactNode {
  // In a browser, gradient ids are shared with any hidden screen that holds another emblem.
  const id = useId().replace(/\W/g, '');
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-120 -120 240 240">
      <Defs>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.2} stopColor={colors.violet} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colors.violet} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}back`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.violet} />
          <Stop offset={1} stopColor={ramps.violet[1]} />
        </LinearGradient>
        <LinearGradient id={`${id}front`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.text} />
          <Stop offset={1} stopColor={colors.lavender} />
        </LinearGradient>
      </Defs>
      <Circle r={120} fill={`url(#${id}glow)`} />
      <G fill={colors.lavender}>
        <Circle r={110} fill="none" stroke={colors.lavender} strokeOpacity={0.3} />
        <Circle cx={78} cy={-78} r={6} />
        <Circle cx={104} cy={-36} r={3} />
        <Circle cx={-78} cy={78} r={4.5} />
        <Circle cx={-36} cy={104} r={2.5} />
      </G>
      <G transform={MARK.back}>
        <Path d={MARK.bubble} fill={`url(#${id}back)`} stroke={colors.lavender} strokeOpacity={0.55} />
        <Path d={MARK.arrow} stroke={colors.text} {...ARROW_STROKE} />
      </G>
      <G transform={MARK.front}>
        <Path d={MARK.bubble} fill={ramps.welcome[1]} opacity={0.35} transform="translate(3 -3)" />
        <Path d={MARK.bubble} fill={`url(#${id}front)`} />
        <Path d={MARK.arrow} stroke={ramps.violet[1]} {...ARROW_STROKE} />
      </G>
    </Svg>
  );
}
