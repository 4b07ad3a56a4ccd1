import { StyleSheet, View } from 'react-native';

import { MAX_GAMES } from '../../../../../rules/score';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { announce } from '../../../services/announce';
import { colors, radius } from '../../../theme';

const GamesStepper = ({ label, games, onChange }) => {
  const step = (icon, words, next) => (
    <IconButton
      repeatable
      icon={icon}
      tone="accent"
      label={`${label}: ${words}`}
      disabled={next < 0 || next > MAX_GAMES}
      onPress={() => {
        onChange(next);
        announce(`${label} ${next}`);
      }}
      style={styles.step}
    />
  );
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <Text kind="detail" tone="muted" align="center">
        {label}
      </Text>
      <View style={styles.controls}>
        {step('minus', 'one fewer', games - 1)}
        <Text kind="brand" align="center" style={styles.games}>
          {games}
        </Text>
        {step('plus', 'one more', games + 1)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { gap: 2 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  step: { borderRadius: radius.round, backgroundColor: colors.accentFaint },
  games: { minWidth: 34, maxWidth: 42, flexGrow: 1 },
});

export default GamesStepper;
