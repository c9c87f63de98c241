import { yupResolver } from '@hookform/resolvers/yup';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { object } from 'yup';

import { renderWithProviders } from '../../../test';
import { createTextSchema } from '../../utils';
import { Button, DateTimeInput, SearchField, TextField } from '..';

const noteSchema = object({ note: createTextSchema({ maxLength: 5 }) });

function NoteForm() {
  const { control } = useForm({ mode: 'onChange', resolver: yupResolver(noteSchema) });
  return <TextField control={control} name="note" label="Note" maxLength={5} />;
}

function FakeDateTimePicker({ onChange }) {
  return <Button label="Pick" onPress={() => onChange(new Date('2027-01-16T09:30:42Z'))} />;
}

test('TextField keeps text over the limit and names the limit', async () => {
  await renderWithProviders(<NoteForm />);

  await userEvent.paste(screen.getByLabelText('Note'), 'New balls');

  expect(await screen.findByText('Use at most 5 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('New balls');
});

test('TextField announces its error to screen readers', async () => {
  await renderWithProviders(<NoteForm />);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await userEvent.paste(screen.getByLabelText('Note'), 'New balls');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Use at most 5 characters.',
    ),
  );
});

test('SearchField reports only the trimmed text at which typing pauses', async () => {
  const onSearch = jest.fn();
  await renderWithProviders(<SearchField label="Search" onSearch={onSearch} />);
  onSearch.mockClear();

  fireEvent.changeText(screen.getByLabelText('Search'), ' a');
  fireEvent.changeText(screen.getByLabelText('Search'), ' ana ');

  await waitFor(() => expect(onSearch.mock.calls).toEqual([['ana']]));
});

describe('DateTimeInput', () => {
  async function pickTime({ isDateTimePickerDialog }) {
    const onChange = jest.fn();
    await renderWithProviders(<DateTimeInput label="Start" value={null} onChange={onChange} />, {
      services: { DateTimePicker: FakeDateTimePicker, isDateTimePickerDialog },
    });
    await userEvent.press(screen.getByRole('button', { name: 'Start: time' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Pick' }));
    return onChange;
  }

  test("reports a system dialog's choice at once, in whole minutes", async () => {
    const onChange = await pickTime({ isDateTimePickerDialog: true });

    expect(onChange).toHaveBeenCalledWith('2027-01-16T09:30:00.000Z');
  });

  test("reports an inline picker's choice only on Done", async () => {
    const onChange = await pickTime({ isDateTimePickerDialog: false });
    expect(onChange).not.toHaveBeenCalled();

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('2027-01-16T09:30:00.000Z');
  });
});
