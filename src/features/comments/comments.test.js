import { screen, waitFor } from '@testing-library/react-native';
import { createPage, createProblemResponse, renderWithProviders } from '../../../test';
import { createTestMatch, LUCIA } from '../../../test/fixtures/matches';
import { createTestComment } from '../../../test/fixtures/social';
import { fillField, pressButton } from '../../../test/userActions';
import { CommentComposer } from './components/CommentComposer';
import { CommentList } from './components/CommentList';
import { PendingCommentSender } from './components/PendingCommentSender';

const PENDING_COMMENT = { idempotencyKey: 'key-1', matchId: 'match-1', text: 'Good luck' };
const OWN_COMMENT = createTestComment({ ...PENDING_COMMENT, id: 'comment-own', author: LUCIA });
const FAILED_STATE = {
  pendingComments: [{ ...PENDING_COMMENT, status: 'failed', error: { code: 'TIMEOUT' } }],
};

function renderComments({ comments = [], responses, state, matchFields } = {}) {
  const match = createTestMatch({ allowedActions: ['comment'], ...matchFields });
  return renderWithProviders(<CommentsHarness match={match} />, {
    responses: { listComments: createPage(comments), createComment: OWN_COMMENT, ...responses },
    state,
  });
}

function CommentsHarness({ match }) {
  return (
    <>
      <PendingCommentSender />
      <CommentList match={match} />
      <CommentComposer matchId={match.id} onRevealComment={jest.fn()} />
    </>
  );
}

async function sendComment(text) {
  await fillField('Add a comment', text);
  await pressButton('Send comment');
}

async function sendCommentOffline({ server }) {
  await screen.findByText('No comments yet');
  server.setOffline(true);
  await sendComment('Good luck');
  await screen.findByText('Pending');
}

async function restoreConnection({ server, socket }) {
  server.setOffline(false);
  await socket.receive('comment', {});
}

test('lists comments oldest first, with the earlier page on request', async () => {
  const [first, second, third] = [1, 2, 3].map((number) =>
    createTestComment({ id: `comment-${number}`, text: `Text ${number}` }),
  );
  const listComments = ({ query }) =>
    query.cursor ? createPage([first]) : { items: [third, second], nextCursor: 'next' };
  await renderComments({ responses: { listComments } });

  await pressButton('Show earlier comments');

  await screen.findByText('Text 1');
  expect(screen.getAllByText(/^Text/).map((text) => text.props.children)).toEqual([
    'Text 1',
    'Text 2',
    'Text 3',
  ]);
});

test('shows only the count to a viewer who may not comment', async () => {
  const { server } = await renderComments({ matchFields: { allowedActions: [], commentCount: 3 } });

  expect(screen.getByText('3 comments')).toBeOnTheScreen();
  expect(server.getRequests('listComments')).toEqual([]);
});

test('sends the trimmed text and clears the input', async () => {
  const { server } = await renderComments();

  await sendComment('  Good luck ');

  await waitFor(() =>
    expect(server.getRequests('createComment')).toMatchObject([{ body: { text: 'Good luck' } }]),
  );
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('refuses a text of 301 characters', async () => {
  const { server } = await renderComments();

  await sendComment('a'.repeat(301));

  expect(await screen.findByText('301/300')).toBeOnTheScreen();
  expect(server.getRequests('createComment')).toEqual([]);
});

test('sends a pending comment once back online', async () => {
  const environment = await renderComments();
  await sendCommentOffline(environment);

  await restoreConnection(environment);

  await waitFor(() => expect(environment.store.getState().pendingComments).toEqual([]));
  expect(environment.server.getRequests('createComment')).toHaveLength(1);
});

test('does not repeat an automatic retry that failed', async () => {
  const environment = await renderComments({
    responses: { createComment: createProblemResponse(503, 'SERVICE_UNAVAILABLE') },
  });
  await sendCommentOffline(environment);
  await restoreConnection(environment);
  await screen.findByText('Not sent');

  environment.server.setResponse('listComments', createPage([createTestComment()]));
  await environment.socket.receive('comment', {});

  await screen.findByText('Well played!');
  expect(environment.server.getRequests('createComment')).toHaveLength(1);
});

test('announces an automatic retry that failed', async () => {
  const environment = await renderComments({
    responses: { createComment: createProblemResponse(503, 'SERVICE_UNAVAILABLE') },
  });
  await sendCommentOffline(environment);

  await restoreConnection(environment);

  expect(await screen.findByText(/We couldn't send your comment/)).toBeOnTheScreen();
});

test('Delete discards a pending comment', async () => {
  const environment = await renderComments();
  await sendCommentOffline(environment);

  await pressButton('Delete');

  expect(environment.store.getState().pendingComments).toEqual([]);
});

test('resends a comment that was in flight when the app closed', async () => {
  const { server } = await renderComments({
    state: { pendingComments: [{ ...PENDING_COMMENT, status: 'sending' }] },
  });

  await waitFor(() => expect(server.getRequests('createComment')).toHaveLength(1));
});

test('Retry resends a failed comment with its idempotency key', async () => {
  const { server } = await renderComments({ state: FAILED_STATE });

  await pressButton('Retry');

  await waitFor(() =>
    expect(server.getRequests('createComment')).toMatchObject([
      { headers: { 'Idempotency-Key': 'key-1' } },
    ]),
  );
});

test('Delete discards a failed comment', async () => {
  await renderComments({ state: FAILED_STATE });

  await pressButton('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('shows a comment once when it was stored but its response was lost', async () => {
  await renderComments({ state: FAILED_STATE, comments: [OWN_COMMENT] });

  await screen.findByRole('button', { name: 'Delete comment' });
  expect(screen.getAllByText('Good luck')).toHaveLength(1);
});

test("deletes the viewer's own comment after confirmation", async () => {
  const { server } = await renderComments({ comments: [OWN_COMMENT, createTestComment()] });

  await pressButton('Delete comment');
  await pressButton('Delete');

  await waitFor(() =>
    expect(server.getRequests('deleteComment')).toMatchObject([{ params: { id: 'comment-own' } }]),
  );
});

test("opens the report form for another player's comment", async () => {
  const { getCurrentRoute } = await renderComments({ comments: [createTestComment()] });

  await pressButton("Options for Marcos Vidal's comment");
  await pressButton('Report comment');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Report',
    params: { subjectType: 'comment', subjectId: 'comment-1' },
  });
});
