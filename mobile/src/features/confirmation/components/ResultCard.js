import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';
import { markedAsYou, sidesOf, standingOf } from '../../../utils/matchText';
import ScoreLine from '../../matches/components/ScoreLine';
import StatusChip, { chipLabel } from '../../matches/components/StatusChip';

const ResultCard = ({ match, me }) => {
  const largeText = useLargeText();
  const standing = standingOf(match, me);
  useAnnouncement(`${chipLabel(match)}. ${standing}`);

  const sides = sidesOf(match, match).map((side, index, both) => ({
    ...side,
    name: side.id === me ? markedAsYou(side.name) : side.name,
    marked: side.games > both[1 - index].games,
  }));

  return (
    <Card title="Result" aside={<StatusChip match={match} />}>
      {largeText ? (
        sides.map(({ role, ...side }) => <ScoreLine key={role} {...side} kind="headline" />)
      ) : (
        <View style={styles.sides}>
          {sides.map(({ role, name, games, marked }) => (
            <View
              key={role}
              accessible
              role="group"
              aria-label={`${name}: ${games}`}
              style={styles.side}
            >
              <Text kind="score" tone={marked ? 'accent' : 'text'} align="center">
                {games}
              </Text>
              <Text
                kind={marked ? 'strong' : 'body'}
                tone={marked ? 'accent' : 'text'}
                align="center"
              >
                {name}
              </Text>
            </View>
          ))}
          <Text aria-hidden kind="score" tone="muted" align="center" style={styles.dash}>
            –
          </Text>
        </View>
      )}
      <Text kind="detail" tone="muted" align={largeText ? 'left' : 'center'}>
        {standing}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: spacing[16] },
  side: { flex: 1 },
  dash: { position: 'absolute', left: '40%', right: '40%' },
});

export default ResultCard;
