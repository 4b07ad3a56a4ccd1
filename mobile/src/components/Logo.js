import Svg, { Circle } from 'react-native-svg';

import { colors } from '../theme';

/** The double-dot squash ball. */
const Logo = ({ size = 88 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 88 88">
    <Circle cx={44} cy={44} r={43} fill={colors.sheet} stroke={colors.line} />
    <Circle cx={48} cy={30} r={5.5} fill={colors.accent} />
    <Circle cx={66} cy={38} r={5.5} fill={colors.accent} />
  </Svg>
);

export default Logo;
