export { MaterialDesignIcons as IconGlyph } from '@react-native-vector-icons/material-design-icons/static';
