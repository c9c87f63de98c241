export { RankingSegment } from './components/RankingSegment';
