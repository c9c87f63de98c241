/** Follows `nextCursor` to the end of a list and returns every item. */
export async function listAllPages(agent, path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await agent
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
