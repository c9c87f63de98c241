export { AddOpponentCard } from './components/AddOpponentCard';
export { FriendButton } from './components/FriendButton';
export { FriendshipCard } from './components/FriendshipCard';
