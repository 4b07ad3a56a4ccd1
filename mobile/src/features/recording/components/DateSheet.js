import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { localDay } from '../../../../../rules/dates';
import { readTypedDay } from '../../../../../rules/typedDay';
import Button from '../../../components/Button';
import LiveText from '../../../components/LiveText';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import Calendar from '../../../services/Calendar';
import { formatWeekday, yesterday } from '../../../utils/days';

const TYPING_PAUSE_MS = 1500;

/** Any day of a lifetime in seconds. A typed day is spelt back, and taken only once it is tapped. */
const DateSheet = ({ day, onPick, onClose }) => {
  const today = localDay();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const [calendarOpen, setCalendarOpen] = useState(false);
  const [turnedTo, setTurnedTo] = useState(null);

  const { days, problem } = readTypedDay(turnedTo ?? text, today);
  useEffect(() => {
    if (!text.trim()) return undefined;
    const timer = setTimeout(() => setTried(true), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  // Half a date is no mistake, until the typing stops.
  const looksFinished = tried || /\d{4}\s*$/.test(text.slice(2)) || Boolean(turnedTo);
  const type = typed => {
    setText(typed);
    setTurnedTo(null);
    setTried(false);
  };

  const openCalendar = () => {
    Keyboard.dismiss();
    type('');
    setCalendarOpen(true);
  };

  return (
    <Sheet title="Date" onClose={onClose}>
      <PillRow label="Recent days">
        <Pill text="Today" selected={day === today} onPress={() => onPick(today)} />
        <Pill text="Yesterday" selected={day === yesterday()} onPress={() => onPick(yesterday())} />
      </PillRow>
      <TextField
        label="Type a date"
        placeholder="14 Mar 1985"
        value={text}
        onChangeText={type}
        onSubmitEditing={() => (days.length === 1 ? onPick(days[0]) : setTried(true))}
        error={looksFinished ? problem : null}
        maxLength={40}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
      />
      {calendarOpen && (
        <Calendar
          day={turnedTo ?? (day > today ? today : day)}
          max={today}
          onChange={setTurnedTo}
          onClose={() => setCalendarOpen(false)}
        />
      )}
      {days.length > 1 && (
        <LiveText spokenAtOnce kind="detail" tone="muted">
          That can be read two ways. Which do you mean?
        </LiveText>
      )}
      {days.map(reading => (
        <Button
          key={reading}
          kind={days.length === 1 ? 'primary' : 'outline'}
          label={`Use ${formatWeekday(reading, 'wide')}`}
          onPress={() => onPick(reading)}
        />
      ))}
      {!calendarOpen && <Button kind="link" label="Open the calendar" onPress={openCalendar} />}
    </Sheet>
  );
};

export default DateSheet;
