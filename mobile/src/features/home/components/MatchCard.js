import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { rivalOf, roleOf, scoreFor } from '../../../../../rules/matches';
import { cardStyle } from '../../../components/Card';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { formatDay } from '../../../utils/days';
import { resultPhrase, standingOf } from '../../../utils/matchText';
import ScoreLine from '../../matches/components/ScoreLine';
import StatusChip, { chipLabel } from '../../matches/components/StatusChip';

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
    <Touchable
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
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing[12] },
  top: { gap: spacing[4], paddingBottom: spacing[4] },
  abreast: { flexDirection: 'row' },
  place: { flex: 1 },
});

export default memo(MatchCard);
