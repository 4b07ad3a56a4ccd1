import { useState } from 'react';

import { shiftMonth } from '../../../../../rules/dates';
import { twelveMonths } from '../../../../../rules/statistics';
import BarList from '../../../components/BarList';
import Card from '../../../components/Card';
import ColumnChart from '../../../components/ColumnChart';
import Pager from '../../../components/Pager';
import Text from '../../../components/Text';
import { useLargeText } from '../../../theme/useLargeText';
import { formatMonth, monthName } from '../../../utils/days';
import { matchCount } from '../../../utils/words';

const TITLE = 'Matches per month';

/** The months of a chosen `year`, or else the latest twelve, from which it pages back. */
const MonthlyChart = ({ year, statistics: { perMonth, firstMonth, lastMonth } }) => {
  const largeText = useLargeText();
  const [yearsBack, setYearsBack] = useState(0);
  const months = twelveMonths(
    perMonth,
    year ? `${year}-12` : shiftMonth(lastMonth, -12 * yearsBack),
  );
  const [from, to] = [months[0].month, months.at(-1).month];
  const bars = months.map(({ month, matches }) => ({
    name: formatMonth(month),
    short: monthName(month, 'narrow'),
    value: matches,
  }));
  const total = months.reduce((sum, { matches }) => sum + matches, 0);

  return (
    <Card title={TITLE}>
      {!year && (
        <Pager
          text={`${formatMonth(from, 'abbreviated')} – ${formatMonth(to, 'abbreviated')}`}
          unit="twelve months"
          onEarlier={from > firstMonth ? () => setYearsBack(yearsBack + 1) : undefined}
          onLater={yearsBack > 0 ? () => setYearsBack(yearsBack - 1) : undefined}
        />
      )}
      {largeText ? <BarList bars={bars} /> : <ColumnChart title={TITLE} bars={bars} />}
      <Text kind="detail" tone="muted" align="center">
        {`${matchCount(total)} in ${year ?? 'these twelve months'}`}
      </Text>
    </Card>
  );
};

export default MonthlyChart;
