import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

import { localDay } from '../../../rules/dates.js';
import { calendarRange } from './calendarRange';

/**
 * The system's dialog, whose heading opens a list of years. It is opened once, by hand: the
 * library's component would put it back on `day` at every render, under the player's finger.
 */
const Calendar = props => {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const close = () => latest.current.onClose();
    DateTimePickerAndroid.open({
      ...calendarRange(latest.current.day, latest.current.max),
      mode: 'date',
      onValueChange: (_, moment) => {
        latest.current.onChange(localDay(moment));
        close();
      },
      onDismiss: close,
      onError: close,
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

export default Calendar;
