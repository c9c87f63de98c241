import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test';
import { fillField, pressButton } from '../../../../test/userActions';
import { ReportScreen } from './ReportScreen';

const SUBJECT = { subjectType: 'event', subjectId: 'event-1' };

const renderReport = () => renderWithProviders(<ReportScreen />, { params: SUBJECT });

async function sendReport() {
  await userEvent.press(screen.getByRole('radio', { name: 'Spam or a scam' }));
  await fillField('Details (optional)', 'It asks for a card number');
  await pressButton('Send report');
}

test('sends the subject, reason and details', async () => {
  const { server } = await renderReport();

  await sendReport();

  await screen.findByText('Thanks. Your report has been sent.');
  expect(server.getRequests('createReport')[0].body).toEqual({
    ...SUBJECT,
    reason: 'spam',
    details: 'It asks for a card number',
  });
});

test('requires a reason', async () => {
  await renderReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

test('keeps the input when the phone is offline', async () => {
  const { server } = await renderReport();
  server.setOffline(true);

  await sendReport();

  await screen.findByText("You're offline");
  expect(screen.getByDisplayValue('It asks for a card number')).toBeOnTheScreen();
});
