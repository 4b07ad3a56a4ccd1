import { useWindowDimensions } from 'react-native';

import { useTextScale } from '../services/textScale';
import { WIDEST } from '.';

const NARROWEST_FOR_COLUMNS = 280;

/** Whether text is so large for this screen that what stands side by side has to stack. */
export const useLargeText = () =>
  Math.min(useWindowDimensions().width, WIDEST) / useTextScale() < NARROWEST_FOR_COLUMNS;
