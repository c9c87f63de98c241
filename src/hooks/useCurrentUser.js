import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCurrentUser } from '../store/sessionSlice';

/**
 * Returns the signed-in user. A component that outlives the session, such as the content of a
 * closing sheet, keeps the user that it was mounted with.
 *
 * @returns {import('../api/apiTypes').User}
 */
export function useCurrentUser() {
  const user = useSelector(selectCurrentUser);
  const [initialUser] = useState(user);
  return user ?? initialUser;
}
