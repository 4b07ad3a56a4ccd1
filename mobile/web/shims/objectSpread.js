// react-native-web spreads plain objects several times for each view, through a helper that copies
// property descriptors one by one.
export default Object.assign;
