import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { rivalKey } from '../../../../../rules/matches';
import Button from '../../../components/Button';
import { selectWaiting } from '../../../data/timeline/timeline';
import { formatNumber } from '../../../utils/words';
import { answerRoute } from '../../matches/answerRoute';

/** Leads on to the next match that needs an answer, from the same player if there is one. */
const NextWaiting = ({ match, me }) => {
  const navigation = useNavigation();
  const waiting = useSelector(selectWaiting).filter(({ id }) => id !== match.id);
  const next = waiting.find(other => rivalKey(other, me) === rivalKey(match, me)) ?? waiting[0];
  if (!next) return null;
  return (
    <Button
      label={`Next (${formatNumber(waiting.length)} waiting)`}
      onPress={() => navigation.replace(...answerRoute(next))}
    />
  );
};

export default NextWaiting;
