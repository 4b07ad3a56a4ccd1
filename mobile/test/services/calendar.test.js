import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import Calendar from '../../src/services/Calendar';
import { device } from '../device';

const noon = day => new Date(`${day}T12:00`).getTime();

const RANGE = { minimumDate: noon('1900-01-01'), maximumDate: noon('2027-01-06') };

const renderCalendar = () => {
  const props = { day: '1985-06-01', max: '2027-01-06', onChange: jest.fn(), onClose: jest.fn() };
  render(<Calendar {...props} />);
  return props;
};

if (Platform.OS === 'ios') {
  test('the wheels start on the day, and report each turn as a local day', () => {
    const { onChange } = renderCalendar();
    const wheels = screen.root;
    expect(wheels.props).toMatchObject({ ...RANGE, date: noon('1985-06-01') });

    const timestamp = new Date(1962, 11, 31, 23, 30).getTime();
    fireEvent(wheels, 'change', { nativeEvent: { timestamp } });

    expect(onChange.mock.calls).toEqual([['1962-12-31']]);
  });
} else {
  test('the dialog opens on the day, reports one before 1970 and closes', async () => {
    const { onChange, onClose } = renderCalendar();
    expect(device.dateDialog.options).toMatchObject({ ...RANGE, value: noon('1985-06-01') });

    await act(async () => device.dateDialog.choose('1962-12-31'));

    expect(onChange.mock.calls).toEqual([['1962-12-31']]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('cancelling closes with no change', async () => {
    const { onChange, onClose } = renderCalendar();
    await act(async () => device.dateDialog.cancel());

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a new render leaves the open dialog alone, and gets its answer', async () => {
    const props = renderCalendar();
    const dialog = device.dateDialog;
    const onChange = jest.fn();

    screen.rerender(<Calendar {...props} onChange={onChange} />);
    expect(device.dateDialog).toBe(dialog);

    await act(async () => dialog.choose('1999-01-01'));
    expect(onChange).toHaveBeenCalledWith('1999-01-01');
  });

  test('unmounting takes the dialog away', () => {
    renderCalendar();
    screen.unmount();

    expect(device.dateDialog).toBeNull();
  });
}
