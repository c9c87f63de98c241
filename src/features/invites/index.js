export { InviteCodeCard } from './components/InviteCodeCard';
export { InviteCodeEntry } from './components/InviteCodeEntry';
export { InviteShareButtons } from './components/InviteShareButtons';
export { PendingInviteBanner } from './components/PendingInviteBanner';
