export async function fetchBody(server, user, path) {
  const { body } = await server.requestAs(user).get(path).expect(200);
  return body;
}

/** Returns `fieldName` of each item of a list's first page. */
export async function fetchItemValues(server, user, path, fieldName) {
  const { items } = await fetchBody(server, user, path);
  return items.map((item) => item[fieldName]);
}
