/** Resolves to whether the API server answers its health check. */
function checkServerHealth(serverUrl) {
  return fetch(`${serverUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

module.exports = { checkServerHealth };
