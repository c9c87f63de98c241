/** Returns `clubId`, `adminId` and the other path parameters of an admin route under `/clubs/:id`. */
export function getAdminParams(request) {
  const { id: clubId, ...otherParams } = request.params;
  return { ...otherParams, clubId, adminId: request.user.id };
}
