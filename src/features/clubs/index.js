export { ClubCover } from './components/ClubCover';
