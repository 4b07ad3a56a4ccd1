import { useNavigation } from '@react-navigation/native';

import { may } from '../../../../../rules/actions';
import { changedFields, RESULT_FIELDS } from '../../../../../rules/matches';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import {
  answerPlayedTwice,
  answerSameMatch,
  suggestOwnVersion,
} from '../../../data/matches/twinThunks';
import { mirrored } from '../../../data/timeline/twins';
import { resultPhrase } from '../../../utils/matchText';
import { useSameDayWarning } from '../../matches/useSameDayWarning';
import { useAnswering } from '../useAnswering';

const consequenceOf = ({ own, theirs }, validates) => {
  if (own.status === 'approved')
    return '“Same match” keeps your validated copy and declines theirs.';
  if (!validates) return '“Same match” keeps their copy and deletes yours.';
  const result = resultPhrase('opponent', theirs, theirs.recorder.display_name, 'you');
  return `“Same match” deletes your copy and validates theirs: ${result}.`;
};

/** The answers to a TwinQuestion. */
const TwinActions = ({ pair, me }) => {
  const { own, theirs } = pair;
  const navigation = useNavigation();
  const { answer, stateOf, sentence } = useAnswering();
  const sameDay = useSameDayWarning();

  const validates = own.status !== 'approved' && may('approve', theirs, me);
  const differs = changedFields(theirs, mirrored(own), RESULT_FIELDS).length > 0;
  const showOwn = own.status === 'approved' ? () => navigation.setParams({ id: own.id }) : null;
  const merge = aboutTwins => answer('same', answerSameMatch({ own, theirs, aboutTwins }), showOwn);

  return (
    <ActionBar sentence={sentence(consequenceOf(pair, validates))}>
      <Button
        {...stateOf('same')}
        kind={validates && differs ? 'outline' : 'primary'}
        label="Same match"
        onPress={() => (validates ? sameDay.beforeValidating(theirs, merge) : merge())}
      />
      {validates && differs && may('correct', theirs, me) && (
        <Button
          {...stateOf('suggest')}
          kind="outline"
          label="Suggest mine as a correction"
          onPress={() => answer('suggest', suggestOwnVersion(pair))}
        />
      )}
      <Button
        {...stateOf('twice')}
        kind="outline"
        label="We played twice"
        onPress={() => answer('twice', answerPlayedTwice(pair))}
      />
      {sameDay.confirmSheet}
    </ActionBar>
  );
};

export default TwinActions;
