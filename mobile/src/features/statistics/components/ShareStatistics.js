import { useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import { selectFilters } from '../../../data/filters/filtersSlice';
import { useShareText } from '../../../data/requests/useShareText';
import { selectApprovedOnly, selectStatistics } from '../statisticsSlice';
import { statisticsText } from '../statisticsText';

const ShareStatistics = () => {
  const share = useShareText();
  const statistics = useSelector(selectStatistics);
  const approvedOnly = useSelector(selectApprovedOnly);
  const { names } = useSelector(selectFilters);
  if (statistics.played === 0) return null;
  return (
    <IconButton
      icon="share-variant"
      label="Share these statistics"
      onPress={() => share(statisticsText(statistics, { names, approvedOnly }))}
    />
  );
};

export default ShareStatistics;
