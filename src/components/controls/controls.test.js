import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test';
import { Button, DateStrip, IconButton, Segments, TimeTile } from '..';

test('Button ignores a press while it is pending', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Send" isPending onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('IconButton includes its badge count in its label', async () => {
  await renderWithProviders(<IconButton icon="bell" label="Notifications" badgeCount={3} />);

  expect(screen.getByRole('button', { name: 'Notifications, 3 new' })).toBeOnTheScreen();
});

test('Segments exposes the selected option', async () => {
  const options = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'past', label: 'Past' },
  ];
  await renderWithProviders(<Segments options={options} value="past" />);

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Past');
});

test('DateStrip reports the day key of the pressed day', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<DateStrip days={['2027-01-09', '2027-01-10']} onChange={onChange} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Sunday 10 January' }));

  expect(onChange).toHaveBeenCalledWith('2027-01-10');
});

test('TimeTile is disabled when it is unavailable', async () => {
  await renderWithProviders(<TimeTile time="09:00" caption="Booked" status="unavailable" />);

  expect(screen.getByRole('radio', { name: '09:00, Booked' })).toBeDisabled();
});
