import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { selectProfile } from '../../../data/session/sessionSlice';
import { taggedName } from '../../../data/timeline/rivals';
import { spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';
import GamesStepper from './GamesStepper';

const AVATAR_SIZE = 60;

/** The two players with a stepper under each. Without `onPickRival` the opponent is settled. */
const Matchup = ({ rival, score, onScore, onPickRival }) => {
  const myName = useSelector(selectProfile).display_name;
  const stacked = useLargeText();
  const name = rival ? taggedName(rival) : 'Choose opponent';
  const RivalContainer = onPickRival ? Touchable : View;
  const picking = onPickRival && {
    label: rival ? `Opponent: ${name}` : name,
    onPress: onPickRival,
  };

  return (
    <Card style={[styles.card, !stacked && styles.columns]}>
      <View style={[styles.side, !stacked && styles.column]}>
        <View style={styles.player}>
          {!stacked && <Avatar ringed name={myName} size={AVATAR_SIZE} />}
          <Text kind="strong">You</Text>
        </View>
        <GamesStepper
          label="My games"
          games={score.mine}
          onChange={mine => onScore({ ...score, mine })}
        />
      </View>
      <Text aria-hidden kind="label" tone="muted" align="center" style={!stacked && styles.versus}>
        VS
      </Text>
      <View style={[styles.side, !stacked && styles.column]}>
        <RivalContainer style={styles.player} {...picking}>
          {!stacked && rival && <Avatar ringed name={rival.display_name} size={AVATAR_SIZE} />}
          {!stacked && !rival && (
            <Avatar ringed empty icon="account-plus-outline" size={AVATAR_SIZE} />
          )}
          <View style={styles.name}>
            <Text
              kind="strong"
              tone={rival ? 'text' : 'accent'}
              align="center"
              style={styles.words}
            >
              {name}
            </Text>
            {onPickRival && <Icon name="chevron-down" size={18} />}
          </View>
        </RivalContainer>
        <GamesStepper
          label="Their games"
          games={score.theirs}
          onChange={theirs => onScore({ ...score, theirs })}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing[8], paddingVertical: spacing[12] },
  columns: { flexDirection: 'row', gap: spacing[8] },
  side: { justifyContent: 'space-between', gap: spacing[8] },
  column: { flex: 1 },
  player: { alignItems: 'center', gap: spacing[4] },
  name: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  words: { flexShrink: 1 },
  versus: { position: 'absolute', top: 34, left: '45%', right: '45%' },
});

export default Matchup;
