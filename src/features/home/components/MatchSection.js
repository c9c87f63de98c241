import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components';

/** Shows the first `maxCardCount` matches. Renders nothing when there are none. */
export function MatchSection({ title, matches, maxCardCount, MatchComponent, onSeeAll }) {
  const { t } = useTranslation('home');
  if (matches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={matches.length > maxCardCount && t('common:actions.seeAll')}
        onAction={onSeeAll}
      />
      {matches.slice(0, maxCardCount).map((match) => (
        <MatchComponent key={match.id} match={match} />
      ))}
    </>
  );
}
