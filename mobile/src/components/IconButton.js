import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, tone = 'text', size, style, children, ...props }) => (
  <Touchable style={[styles.button, style]} {...props}>
    <Icon name={icon} tone={tone} size={size} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

export default IconButton;
