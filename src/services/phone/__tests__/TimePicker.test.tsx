import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from '../TimePicker';

const PICKED_DATE = new Date(2024, 0, 15, 7, 5);

function renderTimePicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <TimePicker accessibilityLabel="Reminder time" hour={18} minute={30} onChange={onChange} />,
  );
  return onChange;
}

it('reports the time picked in the inline control on iOS', () => {
  const onChange = renderTimePicker('ios');

  fireEvent(screen.getByLabelText('Reminder time'), 'change', {
    nativeEvent: { timestamp: PICKED_DATE.getTime() },
  });

  expect(onChange.mock.calls).toEqual([[{ hour: 7, minute: 5 }]]);
});

it('reports the time picked in the dialog on Android', () => {
  const onChange = renderTimePicker('android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, PICKED_DATE));

  fireEvent.press(screen.getByRole('button', { name: /^Reminder time, .*30/ }));

  expect(onChange.mock.calls).toEqual([[{ hour: 7, minute: 5 }]]);
});
