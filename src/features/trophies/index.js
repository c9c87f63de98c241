export { PlayerTrophiesSection } from './components/PlayerTrophiesSection';
export { TrophyMedal } from './components/TrophyMedal';
