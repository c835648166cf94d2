import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { HOUSE_COLORS } from '@/constants/theme';

import { useColors, useScheme } from './useColors';

export function HouseIllustration({ width }: { width: number }): ReactElement {
  const colors = useColors();
  const { roof, bush, door, lamp, wall, window } = HOUSE_COLORS[useScheme()];
  return (
    <View aria-hidden className="items-center">
      <Svg width={width} height={(width * 206) / 300} viewBox="0 0 300 206">
        <Circle cx={150} cy={118} r={100} fill={colors['tint-yellow']} />
        <Circle cx={232} cy={44} r={3} fill={lamp} />
        <Circle cx={62} cy={58} r={2.5} fill={lamp} />
        <Circle cx={252} cy={84} r={2} fill={lamp} />
        <Rect x={186} y={52} width={18} height={40} rx={5} fill={door} />
        <Path d="M84 112 150 56l66 56v88H84z" fill={wall} />
        <Path
          d="M70 118 150 50l80 68"
          fill="none"
          stroke={roof}
          strokeWidth={15}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={150} cy={116} r={27} fill={lamp} opacity={0.2} />
        <Circle cx={150} cy={116} r={17} fill={lamp} opacity={0.3} />
        <Circle cx={150} cy={116} r={9} fill={lamp} />
        <Path d="M132 200v-38a18 18 0 0 1 36 0v38z" fill={door} />
        <Circle cx={160} cy={176} r={2.4} fill={colors['on-source']} />
        <Rect x={97} y={150} width={22} height={24} rx={7} fill={window} />
        <Rect x={181} y={150} width={22} height={24} rx={7} fill={window} />
        <Circle cx={66} cy={184} r={22} fill={bush} />
        <Circle cx={88} cy={192} r={14} fill={roof} />
        <Circle cx={232} cy={186} r={19} fill={bush} />
        <Rect x={28} y={198} width={244} height={22} fill={colors.background} />
        <Rect x={28} y={197} width={244} height={6} rx={3} fill={colors.border} />
      </Svg>
    </View>
  );
}
