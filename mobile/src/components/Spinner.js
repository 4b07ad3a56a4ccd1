import { ActivityIndicator } from 'react-native';

import { colors } from '../theme';

const Spinner = ({ label = 'Loading', tone = 'accent' }) => (
  <ActivityIndicator role="progressbar" aria-label={label} color={colors[tone]} />
);

export default Spinner;
