import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { recorderFirst, rivalKey, scoreFor } from '../../../../../rules/matches';
import { isValidScore, SCORE_MESSAGE } from '../../../../../rules/score';
import FieldError from '../../../components/FieldError';
import PickerField from '../../../components/PickerField';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import Text from '../../../components/Text';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { useLargeText } from '../../../theme/useLargeText';
import { formatNearDay } from '../../../utils/days';
import OpponentSheet from '../../players/components/OpponentSheet';
import VenueField from '../../venues/components/VenueField';
import { opponentFields } from '../entry';
import DateSheet from './DateSheet';
import Matchup from './Matchup';
import RecentOpponents from './RecentOpponents';

const USUAL_SCORES = [
  [3, 0],
  [3, 1],
  [3, 2],
  [2, 3],
  [1, 3],
  [0, 3],
];

/**
 * The four inputs of a match, from the side of whoever holds the phone. The form itself stays
 * recorder-first, as the server is. Only a recorder chooses the opponent.
 */
const ResultFields = ({ form, role, opponentError, scoreError, venueError, dateError }) => {
  const values = useWatch({ control: form.control });
  const me = useSelector(selectPlayerId);
  const largeText = useLargeText();
  const [sheet, setSheet] = useState(null);

  const set = (changes, ...alsoSolved) => {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors([...Object.keys(changes), ...alsoSolved, 'root']);
    setSheet(null);
  };
  const score = scoreFor(role, values);
  const setScore = next => set(recorderFirst(role, next), 'score');
  // 0-0 is where every entry starts, so it is called wrong only on Save.
  const impossible = score.mine > 0 && !isValidScore(score.mine, score.theirs);
  const chosenKey = values.rival && rivalKey(values, me);
  const choosing = role === 'recorder';

  return (
    <>
      <Matchup
        rival={values.rival}
        score={score}
        onScore={setScore}
        onPickRival={choosing ? () => setSheet('rival') : undefined}
      />
      <FieldError message={opponentError} />
      <FieldError message={impossible ? SCORE_MESSAGE : scoreError} />
      <View>
        <Text kind="detail" tone="muted">
          Games won, not points. Yours first.
        </Text>
        <PillRow label="Usual scores">
          {USUAL_SCORES.map(([mine, theirs]) => (
            <Pill
              key={`${mine}-${theirs}`}
              text={`${mine}-${theirs}`}
              label={`I ${mine > theirs ? 'won' : 'lost'} ${mine}-${theirs}`}
              selected={score.mine === mine && score.theirs === theirs}
              onPress={() => setScore({ mine, theirs })}
              style={[styles.shortcut, largeText && styles.threeAbreast]}
            />
          ))}
        </PillRow>
      </View>
      {choosing && (
        <RecentOpponents chosenKey={chosenKey} onPick={rival => set(opponentFields(rival))} />
      )}
      <VenueField
        label="Venue"
        venue={values.venue}
        error={venueError}
        onChange={venue => set({ venue, venue_id: venue.id })}
      />
      <PickerField
        icon="calendar"
        label="Date"
        value={formatNearDay(values.played_on)}
        error={dateError}
        onPress={() => setSheet('date')}
      />
      {choosing && (
        <Text kind="caption" tone="muted">
          A walkover needs no record. After a retirement, enter the games that were finished.
        </Text>
      )}
      {sheet === 'rival' && (
        <OpponentSheet
          onPick={rival => set(opponentFields(rival))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'date' && (
        <DateSheet
          day={values.played_on}
          onPick={played_on => set({ played_on })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1 },
  threeAbreast: { flexBasis: '30%' },
});

// Saving renders its screen several times, and changes none of these.
export default memo(ResultFields);
