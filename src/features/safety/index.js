export { PlayerMenuButton } from './components/PlayerMenuButton';
