import Svg, {Path, Rect} from 'react-native-svg';
import {COLORS} from '../../theme/colors';

const {accent, background, onAccent} = COLORS.light;

export function Logo({size}) {
  return (
    <Svg aria-hidden height={size} viewBox="0 0 96 96" width={size}>
      <Rect fill={accent} height={96} rx={22} width={96} />
      <Path
        d="M30 19h38c5 3-1 7 2 11s3 6 0 10 4 7 2 12-4 6-1 10 1 7-1 9 0 4-1 6H30a6 6 0 0 1-6-6V25a6 6 0 0 1 6-6z"
        fill={background}
      />
      <Path
        d="M35 37h23M35 48h23M35 59h13"
        stroke={onAccent}
        strokeLinecap="round"
        strokeWidth={4}
      />
    </Svg>
  );
}
