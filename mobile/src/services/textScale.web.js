const DEFAULT_ROOT_PX = 16;

// react-native-web sets text in pixels, which ignore the reader's choice of font size.
export const FONT_FACTOR =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX;

export const useTextScale = () => FONT_FACTOR;

export const fontFamily = postScriptName => `${postScriptName}, sans-serif`;
