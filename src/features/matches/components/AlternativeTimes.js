import { useGetMatchSuggestionsQuery } from '../../../api';
import { QueryState, Skeleton } from '../../../components';
import { SuggestedTimes } from './SuggestedTimes';

export function AlternativeTimes({ opponent, control }) {
  const suggestionsQuery = useGetMatchSuggestionsQuery({ opponentId: opponent?.id });
  return (
    <QueryState
      query={suggestionsQuery}
      skeleton={<Skeleton shape="tiles" count={3} height={68} />}
      isSection
    >
      {(suggestions) => <SuggestedTimes suggestions={suggestions} control={control} />}
    </QueryState>
  );
}
