import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Pager from '../../../components/Pager';
import Text from '../../../components/Text';
import { useTextScale } from '../../../services/textScale';
import { colors, MAX_SHEET_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from '../../../theme';
import CareerOutline from './CareerOutline';
import YearColumn from './YearColumn';

const LABEL_WIDTH = 38;
// The screen's margins, and the card's padding and border.
const SURROUND = 4 * spacing[16] + 2;

/** The years in runs of `size`, oldest first. Only the oldest can be short. */
const pagesOf = (years, size) => {
  const pages = [];
  for (let end = years.length; end > 0; end -= size) {
    pages.unshift(years.slice(Math.max(0, end - size), end));
  }
  return pages;
};

/** A column for each year, as wide as a thumb. A long career is paged, under an outline of it all. */
const YearlyChart = ({ years, chosen, onChoose, onListYears }) => {
  const room = Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH) - SURROUND;
  const columnWidth = Math.max(MIN_TOUCH_SIZE, LABEL_WIDTH * useTextScale());
  const pages = pagesOf(years, Math.max(1, Math.floor(room / columnWidth)));

  // The page follows the chosen year, and stays where it is when that is let go.
  const [view, setView] = useState({ chosen, year: chosen });
  if (view.chosen !== chosen) setView({ chosen, year: chosen ?? view.year });
  const page = pages.find(each => each.some(({ year }) => year === view.year)) ?? pages.at(-1);
  const index = pages.indexOf(page);
  const show = ([{ year }]) => setView({ chosen, year });
  const stepTo = next => next && (() => show(next));

  const most = Math.max(...years.map(({ played }) => played));
  const isPaged = pages.length > 1;
  return (
    <Card
      title="Matches per year"
      aside={
        isPaged && (
          <Button kind="link" label="Choose a year" onPress={onListYears} style={styles.link} />
        )
      }
    >
      {isPaged && (
        <View>
          <CareerOutline pages={pages} shown={page} most={most} onShow={show} />
          <Pager
            text={[...new Set([page[0].year, page.at(-1).year])].join(' – ')}
            unit="years"
            onEarlier={stepTo(pages[index - 1])}
            onLater={stepTo(pages[index + 1])}
          />
        </View>
      )}
      <View style={styles.columns}>
        {page.map(record => (
          <YearColumn
            key={record.year}
            record={record}
            most={most}
            chosen={record.year === chosen}
            onChoose={onChoose}
          />
        ))}
      </View>
      <View style={styles.legend}>
        <Text kind="caption" tone="muted" style={styles.hint}>
          Tap a year for its months
        </Text>
        <View aria-hidden style={styles.key}>
          <View style={styles.swatch} />
          <Text kind="caption" tone="muted">
            Won
          </Text>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  link: { marginVertical: -spacing[12], paddingHorizontal: 0 },
  columns: { flexDirection: 'row', justifyContent: 'center' },
  legend: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing[12] },
  hint: { flexShrink: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing[4] },
  swatch: { width: 10, height: 10, borderRadius: radius.tag / 2, backgroundColor: colors.accent },
});

export default YearlyChart;
