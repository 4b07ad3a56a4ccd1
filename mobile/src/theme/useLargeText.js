import { useWindowDimensions } from 'react-native';

import { useTextScale } from '../services/textScale';
import { MAX_SHEET_WIDTH } from '.';

const NARROWEST_FOR_COLUMNS = 280;

/** Whether text is so large for this screen that what stands side by side has to stack. */
export const useLargeText = () =>
  Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH) / useTextScale() < NARROWEST_FOR_COLUMNS;
