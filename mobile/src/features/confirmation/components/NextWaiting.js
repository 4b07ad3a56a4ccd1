import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { rivalKey } from '../../../../../rules/matches';
import Button from '../../../components/Button';
import { selectQuestions } from '../../../data/timeline/questions';
import { formatNumber } from '../../../utils/words';
import { questionRoute } from '../../matches/answerRoute';

/** Leads on to the next match that needs an answer, from the same player if there is one. */
const NextWaiting = ({ match, me }) => {
  const navigation = useNavigation();
  // A validated match asks nothing itself, even while its twin does.
  const waiting = useSelector(selectQuestions).filter(
    question => match.status === 'approved' || question.match.id !== match.id,
  );
  const next =
    waiting.find(question => rivalKey(question.match, me) === rivalKey(match, me)) ?? waiting[0];
  if (!next) return null;
  return (
    <Button
      label={`Next (${formatNumber(waiting.length)} waiting)`}
      onPress={() => navigation.replace(...questionRoute(next))}
    />
  );
};

export default NextWaiting;
