export { ActivityItem } from './components/ActivityItem';
