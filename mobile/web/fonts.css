@font-face {
  font-family: Outfit-Regular;
  font-display: swap;
  src: url('../assets/fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: Outfit-Medium;
  font-display: swap;
  src: url('../assets/fonts/Outfit-Medium.ttf');
}

@font-face {
  font-family: Outfit-SemiBold;
  font-display: swap;
  src: url('../assets/fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: Outfit-Bold;
  font-display: swap;
  src: url('../assets/fonts/Outfit-Bold.ttf');
}

@font-face {
  font-family: Outfit-ExtraBold;
  font-display: swap;
  src: url('../assets/fonts/Outfit-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
