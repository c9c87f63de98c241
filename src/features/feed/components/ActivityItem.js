import { MatchActivity } from './MatchActivity';
import { TrophyActivity } from './TrophyActivity';

/** @param {{ item: import('../../../api/apiTypes').FeedItem }} props */
export function ActivityItem({ item }) {
  return item.kind === 'trophy' ? <TrophyActivity item={item} /> : <MatchActivity item={item} />;
}
