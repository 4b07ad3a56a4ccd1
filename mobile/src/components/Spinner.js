import { ActivityIndicator } from 'react-native';

import { palette } from '../theme';

const Spinner = ({ label = 'Loading', tone = 'ball' }) => (
  <ActivityIndicator role="progressbar" aria-label={label} color={palette[tone]} />
);

export default Spinner;
