import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../../theme';

const CENTRE_LINE_COLOR = '#9BF0B4';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 76 76">
      <Rect width={76} height={76} rx={21} fill={lightColors.primary} />
      <Path
        d="M29 20 17 56M47 20l12 36"
        stroke={lightColors.onFill}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M38 21v4M38 34v6M38 49v7"
        stroke={CENTRE_LINE_COLOR}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
