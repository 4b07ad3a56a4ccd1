import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { colors, radius } from '../theme';
import { formatNumber } from '../utils/words';
import Text from './Text';

const HEIGHT = 120;
const WIDEST_BAR = 40;
const HEADROOM = 1.25;

/** A bar chart of `{ name, short, value }`, which a screen reader hears as a list of its values. */
const ColumnChart = ({ title, bars }) => {
  const [width, setWidth] = useState(0);
  const tallest = Math.max(...bars.map(({ value }) => value), 1);
  const slot = width / bars.length;
  const barWidth = Math.min(slot * 0.8, WIDEST_BAR);
  const data = bars.map(({ value }) => ({
    value,
    frontColor: value === tallest ? colors.accent : colors.accentDim,
    topLabelComponent: () => (
      <Text kind="caption" tone="muted" align="center" numberOfLines={1} style={{ width: slot }}>
        {value > 0 ? formatNumber(value) : ''}
      </Text>
    ),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${bars.map(({ name, value }) => `${name}: ${value}`).join(', ')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={[styles.plot, { paddingLeft: (slot - barWidth) / 2 }]}>
        {width > 0 && (
          <BarChart
            data={data}
            width={width}
            height={HEIGHT}
            maxValue={tallest * HEADROOM}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={radius.tag / 2}
            barBorderTopRightRadius={radius.tag / 2}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={styles.names}>
        {bars.map(({ name, short }) => (
          <Text key={name} kind="caption" tone="muted" align="center" style={styles.name}>
            {short}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { height: HEIGHT + 8, overflow: 'hidden' },
  names: { flexDirection: 'row' },
  name: { flex: 1 },
});

export default ColumnChart;
