/**
 * Creates a club through a request and its approval in the operator console.
 * Returns `GET /clubs/:id` with `admin` (default: a new player).
 */
export async function createClub({ createPlayer, runOperator }, options = {}) {
  const { name = 'Club Las Encinas', city = 'Madrid', members = [] } = options;
  const admin = options.admin ?? (await createPlayer({ displayName: 'Carmen Ruiz' }));
  const clubRequest = await admin.api.post('/club-requests', {
    clubName: name,
    city,
    role: 'Secretary',
    contactDetails: 'secretary@example.com',
  });
  await runOperator('approve-club-request', clubRequest.id);

  const [{ clubId }] = (await admin.api.get('/club-requests')).items;
  if (members.length > 0) {
    await admin.api.post(`/clubs/${clubId}/members`, { userIds: members.map(({ id }) => id) });
  }
  return { ...(await admin.api.get(`/clubs/${clubId}`)), admin };
}
