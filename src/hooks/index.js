export { useCurrentUser } from './useCurrentUser';
export { useIdempotencyKey } from './useIdempotencyKey';
export { useIsOffline } from './useIsOffline';
export { useOpenTab } from './useOpenTab';
export { usePendingLink, useSetPendingLink } from './usePendingLink';
export { useScreenRefresh } from './useScreenRefresh';
export { SocketContext, useSocket, useSocketEvent } from './useSocket';
export { useSocketRoom } from './useSocketRoom';
export { useSubmit } from './useSubmit';
