import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Tap from './Tap';

const IconButton = ({ icon, tone = 'ink', size, style, children, ...props }) => (
  <Tap style={[styles.button, style]} {...props}>
    <Icon name={icon} tone={tone} size={size} />
    {children}
  </Tap>
);

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

export default IconButton;
