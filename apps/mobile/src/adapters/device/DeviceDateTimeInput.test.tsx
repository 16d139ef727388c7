import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker(onChange = jest.fn()) {
  const value = new Date('2027-01-14T06:00:00Z');
  render(<DeviceDateTimeInput mode="time" label="Time" value={value} onChange={onChange} />);
  if (Platform.OS === 'ios') return screen.getByLabelText('Time').props;
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test('opens the picker in the Accra time zone', () => {
  expect(openPicker().timeZoneName).toBe('Africa/Accra');
});

test('reports the picked time', () => {
  const onChange = jest.fn();
  const expectedValue = new Date('2027-01-14T07:00:00Z');

  openPicker(onChange).onValueChange({}, expectedValue);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
