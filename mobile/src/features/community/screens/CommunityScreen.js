import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { PUBLISHING_THRESHOLD } from '../../../../../rules/community';
import { localDay, monthOf, shiftMonth } from '../../../../../rules/dates';
import BarList from '../../../components/BarList';
import Card from '../../../components/Card';
import ColumnChart from '../../../components/ColumnChart';
import EmptyState from '../../../components/EmptyState';
import ListStatus from '../../../components/ListStatus';
import Pager from '../../../components/Pager';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import Text from '../../../components/Text';
import { useRemote } from '../../../data/requests/useRemote';
import { useLargeText } from '../../../theme/useLargeText';
import { countryName } from '../../../utils/countries';
import { formatMonth } from '../../../utils/days';
import { loadActivity, selectActivity } from '../communitySlice';

const TITLE = 'Approved matches per country';
const COUNTRIES_CHARTED = 6;
const THRESHOLD_NOTE = `A country appears once it has ${PUBLISHING_THRESHOLD} approved matches in a month, so that no player can be picked out.`;

const UNITS = [
  ['month', 'Month'],
  ['year', 'Year'],
];

const CommunityScreen = () => {
  const largeText = useLargeText();
  const thisMonth = monthOf(localDay());
  const [unit, setUnit] = useState('month');
  const [month, setMonth] = useState(thisMonth);
  const periodOf = value => (unit === 'month' ? value : value.slice(0, 4));
  const period = periodOf(month);

  const remote = useRemote(loadActivity, period);
  useFocusEffect(remote.reload);
  const bars = useSelector(state => selectActivity(state, period))?.map(({ country, matches }) => ({
    name: countryName(country),
    short: country,
    value: matches,
  }));

  const step = direction => {
    const next = shiftMonth(month, direction * (unit === 'month' ? 1 : 12));
    setMonth(next > thisMonth ? thisMonth : next);
  };

  return (
    <Screen root inTabs title="Community stats">
      <SegmentedControl label="Period" options={UNITS} value={unit} onChange={setUnit} />
      <Pager
        text={unit === 'month' ? formatMonth(month) : period}
        unit={unit}
        onEarlier={() => step(-1)}
        onLater={period < periodOf(thisMonth) ? () => step(1) : undefined}
      />
      {bars?.length > 0 && (
        <Card title={TITLE}>
          {!largeText && <ColumnChart title={TITLE} bars={bars.slice(0, COUNTRIES_CHARTED)} />}
          <BarList bars={bars} />
          <Text kind="caption" tone="muted">
            {THRESHOLD_NOTE}
          </Text>
        </Card>
      )}
      {bars?.length === 0 && (
        <EmptyState icon="earth" title="Nothing to show for this period" message={THRESHOLD_NOTE} />
      )}
      {!bars && (
        <ListStatus remote={remote} note={remote.offline && 'This period needs a connection.'} />
      )}
    </Screen>
  );
};

export default CommunityScreen;
