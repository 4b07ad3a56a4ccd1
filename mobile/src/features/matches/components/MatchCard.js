import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { rivalOf, roleOf, scoreFor } from '../../../../../rules/matches';
import { cardStyle } from '../../../components/Card';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { gap } from '../../../theme';
import { formatDay } from '../../../utils/days';
import { resultPhrase, standingOf } from '../matchWords';
import ScoreLine from './ScoreLine';
import StatusChip, { chipLabel } from './StatusChip';

const MatchCard = ({ match, me, hasTwin, largeText, onOpen }) => {
  const role = roleOf(match, me);
  const { mine, theirs } = scoreFor(role, match);
  const name = rivalOf(match, me).display_name;
  const day = formatDay(match.played_on);
  const notes = [
    match.status !== 'approved' && (match.held?.message ?? standingOf(match, me)),
    hasTwin && 'Recorded by both of you?',
  ].filter(Boolean);
  // In the order in which it is shown, for those who tap by saying what they see.
  const shown = [
    match.venue.name,
    day,
    chipLabel(match),
    `You ${mine}`,
    `${name} ${theirs}`,
    ...notes,
  ];

  return (
    <Tap
      label={[resultPhrase(role, match, name), ...shown].join(', ')}
      onPress={() => onOpen(match.id)}
      style={[cardStyle, styles.card]}
    >
      <View style={[styles.top, !largeText && styles.abreast]}>
        <View style={!largeText && styles.place}>
          <Text kind="label">{match.venue.name}</Text>
          <Text kind="caption" tone="muted">
            {day}
          </Text>
        </View>
        <StatusChip match={match} />
      </View>
      <ScoreLine name="You" games={mine} marked={mine > theirs} />
      <ScoreLine name={name} games={theirs} marked={theirs > mine} />
      {notes.map(note => (
        <Text key={note} kind="caption" tone="muted">
          {note}
        </Text>
      ))}
    </Tap>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: gap[12] },
  top: { gap: gap[4], paddingBottom: gap[4] },
  abreast: { flexDirection: 'row' },
  place: { flex: 1 },
});

export default memo(MatchCard);
