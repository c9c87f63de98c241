export { PlayerTrophiesSection } from './components/PlayerTrophiesSection';
