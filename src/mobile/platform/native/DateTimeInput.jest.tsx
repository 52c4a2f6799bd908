import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { flushPromises, IS_ANDROID } from '../../../../test/native/support/nativeEvents';
import { DateTimeInput } from './DateTimeInput';

const { RNCDatePicker, RNCTimePicker } = NativeModules;
const NOW = new Date('2027-01-07T09:14:00Z');
const CHOSEN_DAY = new Date('2027-01-05T09:14:00Z');
const CHOSEN_TIME = new Date('2027-01-05T22:40:00Z');
const onChange = jest.fn();

beforeEach(() => {
  render(
    <DateTimeInput
      label="Time"
      value={NOW}
      displayValue="today 09:14"
      maximumDate={NOW}
      locale="es"
      appearance={{ colorScheme: 'dark', textColor: 'white' }}
      onChange={onChange}
    />,
  );
});

if (IS_ANDROID) {
  test('asks for the date and then for the time on that date', async () => {
    RNCDatePicker.open.mockResolvedValueOnce({
      action: 'dateSetAction',
      timestamp: CHOSEN_DAY.getTime(),
    });
    RNCTimePicker.open.mockResolvedValueOnce({
      action: 'timeSetAction',
      timestamp: CHOSEN_TIME.getTime(),
    });

    fireEvent.press(screen.getByRole('button', { name: 'Time' }));
    await flushPromises();

    expect(RNCDatePicker.open.mock.lastCall[0].maximumDate).toBe(NOW.getTime());
    expect(RNCTimePicker.open.mock.lastCall[0].value).toBe(CHOSEN_DAY.getTime());
    expect(onChange.mock.calls).toEqual([[CHOSEN_TIME]]);
  });

  test('changes nothing when the date dialog is dismissed', async () => {
    RNCDatePicker.open.mockResolvedValueOnce({ action: 'dismissedAction' });

    fireEvent.press(screen.getByText('today 09:14'));
    await flushPromises();

    expect(RNCTimePicker.open).not.toHaveBeenCalled();
    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  test("shows one picker in the app's language and theme", () => {
    const picker = screen.getByLabelText('Time');
    fireEvent(picker, 'change', { nativeEvent: { timestamp: CHOSEN_TIME.getTime() } });

    expect(picker.props).toMatchObject({
      mode: 'datetime',
      locale: 'es',
      themeVariant: 'dark',
      maximumDate: NOW.getTime(),
    });
    expect(onChange.mock.calls).toEqual([[CHOSEN_TIME]]);
  });
}
