import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import { taggedName } from '../../../data/timeline/rivals';
import { usePickableRivals } from '../../players/usePickableRivals';

const RECENT_RIVALS = 3;

const RecentOpponents = ({ chosenKey, onPick }) => {
  const recent = usePickableRivals().slice(0, RECENT_RIVALS);
  if (recent.length === 0) return null;
  return (
    <PillRow title="Recent opponents">
      {recent.map(rival => (
        <Pill
          key={rival.key}
          text={taggedName(rival)}
          selected={rival.key === chosenKey}
          onPress={() => onPick(rival)}
        />
      ))}
    </PillRow>
  );
};

export default RecentOpponents;
