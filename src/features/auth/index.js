export { SessionEffects } from './components/SessionEffects';
export { useSignOut } from './useSignOut';
