import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { mirrored } from '../../../data/timeline/twins';
import { differences } from '../../../utils/matchText';
import { listOf } from '../../../utils/words';
import StatusChip from '../../matches/components/StatusChip';
import Versions from './Versions';

const QUESTION = 'Is this the same match?';

/** Both players' records of one day, side by side. */
const TwinQuestion = ({ pair: { own, theirs }, me }) => {
  const differing = differences(theirs, theirs, mirrored(own)).map(({ label }) =>
    label.toLowerCase(),
  );
  const comparison = differing.length > 0 ? `differ in ${listOf(differing)}` : 'agree';
  const name = theirs.recorder.display_name;
  const declined = own.declined ? ` ${name} declined yours.` : '';
  const explanation = `You and ${name} each recorded a match on this day, and the two ${comparison}.${declined}`;
  useAnnouncement(`${QUESTION} ${explanation}`);
  return (
    <>
      <Text role="heading" aria-level={2} kind="heading">
        {QUESTION}
      </Text>
      <Text tone="muted">{explanation}</Text>
      <Versions
        match={theirs}
        me={me}
        differs="differs"
        first={{ title: 'Theirs', result: theirs, children: <StatusChip match={theirs} /> }}
        second={{ title: 'Yours', result: mirrored(own), children: <StatusChip match={own} /> }}
      />
    </>
  );
};

export default TwinQuestion;
