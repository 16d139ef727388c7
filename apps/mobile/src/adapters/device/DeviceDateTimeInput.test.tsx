import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Time').props;
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test('picks a time in the Accra time zone', () => {
  const onChange = jest.fn();
  const expectedValue = new Date('2027-01-14T07:00:00Z');
  render(<DeviceDateTimeInput mode="time" label="Time" value={new Date()} onChange={onChange} />);
  const picker = openPicker();
  picker.onValueChange({}, expectedValue);
  expect(picker.timeZoneName).toBe('Africa/Accra');
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
