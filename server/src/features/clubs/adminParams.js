/** Returns the parameters that every service behind an admin route of `/clubs/:id` takes. */
export function getAdminParams(request) {
  return { clubId: request.params.id, adminId: request.user.id };
}
