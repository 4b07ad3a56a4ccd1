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
import {
  loadActivity,
  loadLatestMonth,
  selectActivity,
  selectLatestMonth,
} from '../communitySlice';
import { useKeptFresh } from '../useKeptFresh';

const TITLE = 'Approved matches per country';
const COUNTRIES_CHARTED = 6;
const THRESHOLD_NOTE = `A country appears once it has ${PUBLISHING_THRESHOLD} approved matches in a month.`;
const COUNTING_NOTE = "A match counts for its recorder's country, and no names are shown.";

const NOTES = {
  month: `${THRESHOLD_NOTE} ${COUNTING_NOTE}`,
  year: `${THRESHOLD_NOTE} A year leaves out the hidden months, so its true total may be higher. ${COUNTING_NOTE}`,
};

const UNITS = [
  ['month', 'Month'],
  ['year', 'Year'],
];

const CommunityScreen = () => {
  const largeText = useLargeText();
  const thisMonth = monthOf(localDay());
  const latest = useRemote(loadLatestMonth, null);
  const latestMonth = useSelector(selectLatestMonth);
  // Further east, next month may have begun.
  const lastMonth = latestMonth > thisMonth ? latestMonth : thisMonth;
  const [unit, setUnit] = useState('month');
  const [chosenMonth, setMonth] = useState(null);
  const month = chosenMonth ?? latestMonth ?? thisMonth;
  const periodOf = value => (unit === 'month' ? value : value.slice(0, 4));
  const period = periodOf(month);

  const remote = useRemote(loadActivity, period);
  const findingMonth = !chosenMonth && latestMonth === undefined && latest.loading;
  useKeptFresh(latest.reload);
  useKeptFresh(remote.reload);
  const bars = useSelector(state => (findingMonth ? null : selectActivity(state, period)))?.map(
    ({ country, matches }) => ({
      name: countryName(country),
      short: country,
      value: matches,
    }),
  );

  const step = direction => {
    const next = shiftMonth(month, direction * (unit === 'month' ? 1 : 12));
    setMonth(next > lastMonth ? lastMonth : next);
  };

  return (
    <Screen root inTabs title="Community stats">
      <SegmentedControl label="Period" options={UNITS} value={unit} onChange={setUnit} />
      <Pager
        text={unit === 'month' ? formatMonth(month) : period}
        unit={unit}
        onEarlier={() => step(-1)}
        onLater={period < periodOf(lastMonth) ? () => step(1) : undefined}
      />
      {bars?.length > 0 && (
        <Card title={TITLE}>
          {!largeText && <ColumnChart title={TITLE} bars={bars.slice(0, COUNTRIES_CHARTED)} />}
          <BarList bars={bars} />
          <Text kind="caption" tone="muted">
            {NOTES[unit]}
          </Text>
        </Card>
      )}
      {bars?.length === 0 && (
        <EmptyState icon="earth" title="Nothing to show for this period" message={NOTES[unit]} />
      )}
      {(!bars || remote.failed) && (
        <ListStatus
          remote={findingMonth ? latest : remote}
          note={remote.offline && 'This period needs a connection.'}
        />
      )}
    </Screen>
  );
};

export default CommunityScreen;
