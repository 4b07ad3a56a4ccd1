import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { localDay } from '../../../rules/dates.js';
import { calendarRange } from './calendarRange';

/** iOS: wheels in place, one of them for the year. Android and the browser have their own files. */
const Calendar = ({ day, max, onChange }) => (
  <DateTimePicker
    {...calendarRange(day, max)}
    mode="date"
    display="spinner"
    themeVariant="dark"
    style={styles.wheels}
    onValueChange={(_, moment) => onChange(localDay(moment))}
  />
);

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });

export default Calendar;
