import { createValidatedMatch } from './resultData';

export async function createFriendship(requester, recipient) {
  await requester.api.put(`/friends/${recipient.id}`);
  await recipient.api.put(`/friends/${requester.id}`);
}

/** Ana has beaten Bruno. Carla is not a friend of either. */
export async function createMatchWithViewer(createPlayer) {
  const ana = await createPlayer({ displayName: 'Ana Soler' });
  const bruno = await createPlayer({ displayName: 'Bruno Gil' });
  const carla = await createPlayer({ displayName: 'Carla Pons' });
  const match = await createValidatedMatch({ creator: ana, opponent: bruno });
  for (const player of [ana, bruno]) {
    await player.api.post('/me/trophies/seen', { codes: ['first_match'] });
  }
  return { ana, bruno, carla, match };
}

export function createComment(author, match, text) {
  return author.api.post(`/matches/${match.id}/comments`, { text });
}

export async function listCommentTexts(reader, match) {
  const { items } = await reader.api.get(`/matches/${match.id}/comments`);
  return items.map((comment) => comment.text);
}
