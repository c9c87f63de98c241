import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

const VALUE = new Date('2027-03-01T09:00:00Z');

test('passes the selected date to onChange', () => {
  const onChange = jest.fn();
  const selectedDate = new Date('2027-03-02T09:00:00Z');
  render(<DateTimePicker mode="date" value={VALUE} onChange={onChange} />);

  fireEvent(screen.root, 'valueChange', { nativeEvent: {} }, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});

test('keeps the identity of the native handler when onChange changes', () => {
  render(<DateTimePicker mode="date" value={VALUE} onChange={jest.fn()} />);
  const expectedHandler = screen.root.props.onValueChange;

  screen.rerender(<DateTimePicker mode="date" value={VALUE} onChange={jest.fn()} />);

  expect(screen.root.props.onValueChange).toBe(expectedHandler);
});
