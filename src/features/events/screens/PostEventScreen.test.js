import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createProblemResponse, renderWithProviders } from '../../../../test';
import { createTestClub } from '../../../../test/fixtures/clubs';
import { createTestEvent } from '../../../../test/fixtures/events';
import { pressButton } from '../../../../test/userActions';
import { PostEventScreen } from './PostEventScreen';

function renderForm({ params, responses } = {}) {
  return renderWithProviders(<PostEventScreen />, {
    params: { clubId: 'club-encinas', ...params },
    responses: { getClub: createTestClub(), createEvent: createTestEvent(), ...responses },
  });
}

async function submitForm() {
  await pressButton('Post event');
}

describe('PostEventScreen', () => {
  it('previews the typed title on the card', async () => {
    await renderForm();

    await userEvent.paste(await screen.findByLabelText('Title'), 'Spring Ladder');

    expect(screen.getByText('Spring Ladder')).toBeOnTheScreen();
  });

  it('sends no request while the title is blank', async () => {
    const { server } = await renderForm();

    await submitForm();

    await screen.findByText('Check the highlighted field');
    expect(server.getRequests('createEvent')).toEqual([]);
  });

  it.each([
    ['startsAt', 'EVENT_START_IN_PAST', 'The start is in the past'],
    ['endsAt', 'EVENT_END_BEFORE_START', 'The end must be after the start'],
    ['signupUrl', 'INVALID_SIGNUP_URL', /^Enter a web address/],
  ])('shows the error of %s at its field and as a toast', async (field, code, expectedMessage) => {
    await renderForm({ responses: { createEvent: createProblemResponse(422, code, { field }) } });
    await userEvent.paste(await screen.findByLabelText('Title'), 'Spring Ladder');

    await submitForm();

    await waitFor(() => expect(screen.getAllByText(expectedMessage)).toHaveLength(2));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring Ladder');
  });

  it('posts the text and the pin of a duplicated event', async () => {
    const expectedFields = { title: 'Park day', lat: 40.5, lon: -3.6, address: 'Parque Norte' };
    const getEvent = createTestEvent({ ...expectedFields, hasOwnLocation: true });
    const { server } = await renderForm({
      params: { sourceEventId: getEvent.id },
      responses: { getEvent },
    });

    await submitForm();

    await waitFor(() =>
      expect(server.getRequests('createEvent')[0].body).toMatchObject(expectedFields),
    );
  });
});
