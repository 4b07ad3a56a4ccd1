import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { rivalOf, roleOf } from '../../../../../rules/matches';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { colors, radius, spacing } from '../../../theme';
import { formatDay } from '../../../utils/days';
import { resultPhrase } from '../../../utils/matchText';
import { formatNumber } from '../../../utils/words';
import ScoreLine from '../../matches/components/ScoreLine';

/** The player against one opponent: who has won more, and their first and latest match. */
const Rivalry = ({ name, statistics, onListMatches }) => {
  const me = useSelector(selectPlayerId);
  const { played, wins, losses, firstMatch, lastMatch } = statistics;
  const meetings = played > 1 ? { First: firstMatch, Latest: lastMatch } : { Played: lastMatch };
  const leader = wins !== losses && (wins > losses ? 'wins' : 'losses');
  return (
    <Card
      title="Rivalry"
      aside={
        <Text kind="caption" tone="muted">
          Matches won
        </Text>
      }
    >
      <View>
        <ScoreLine name="You" games={formatNumber(wins)} marked={leader === 'wins'} />
        <ScoreLine name={name} games={formatNumber(losses)} marked={leader === 'losses'} />
      </View>
      <View style={styles.shares}>
        {['wins', 'draws', 'losses']
          .filter(share => statistics[share] > 0)
          .map(share => (
            <View
              key={share}
              style={[
                styles[share],
                share === leader && styles.leading,
                { flex: statistics[share] },
              ]}
            />
          ))}
      </View>
      {Object.entries(meetings).map(([title, match]) => (
        <View key={title} accessible>
          <Text kind="caption" tone="muted">
            {`${title} · ${formatDay(match.played_on)}`}
          </Text>
          <Text kind="detail">
            {resultPhrase(roleOf(match, me), match, rivalOf(match, me).display_name)}
          </Text>
        </View>
      ))}
      <Button
        kind="outline"
        label={played > 1 ? 'See these matches' : 'See this match'}
        onPress={onListMatches}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  shares: {
    flexDirection: 'row',
    gap: 2,
    height: spacing[8],
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  wins: { backgroundColor: colors.muted },
  draws: { backgroundColor: colors.line },
  losses: { backgroundColor: colors.muted },
  leading: { backgroundColor: colors.accent },
});

export default Rivalry;
