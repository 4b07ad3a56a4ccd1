import { useWindowDimensions } from 'react-native';

/** What the theme multiplies font sizes by. A phone scales Text itself. */
export const FONT_FACTOR = 1;

/** How much larger than designed the text appears. */
export const useTextScale = () => useWindowDimensions().fontScale;

export const fontFamily = postScriptName => postScriptName;
