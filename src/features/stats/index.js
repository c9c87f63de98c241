export { PlayerStatsSection } from './components/PlayerStatsSection';
