import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../../hooks';
import { MatchCard, NextMatchCard } from '../../matches';
import { MissingResultCard, ResultToValidateCard } from '../../results';
import { MatchSection } from './MatchSection';
import { NoMatchCard } from './NoMatchCard';
import { OrganizeButtons } from './OrganizeButtons';

/** @param {{ home: import('../../../api/apiTypes').Home }} props */
export function MatchSections({ home }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [nextMatch, ...laterMatches] = home.upcomingMatches;
  // An upcoming match with an unanswered proposal is also among the invitations.
  const invitationIds = home.invitations.map(({ id }) => id);

  return (
    <>
      {nextMatch ? <NextMatchCard match={nextMatch} /> : <NoMatchCard />}
      <OrganizeButtons />
      <MatchSection
        title={t('invitations')}
        matches={home.invitations}
        maxCardCount={3}
        MatchComponent={MatchCard}
        onSeeAll={() => openTab('Matches', { tab: 'invitations' })}
      />
      <MatchSection
        title={t('resultsToValidate', { count: home.resultsToValidate.length })}
        matches={home.resultsToValidate}
        maxCardCount={3}
        MatchComponent={ResultToValidateCard}
        onSeeAll={() => openTab('Matches', { tab: 'past' })}
      />
      <MatchSection
        title={t('missingResults')}
        matches={home.missingResults}
        maxCardCount={1}
        MatchComponent={MissingResultCard}
        onSeeAll={() => openTab('Matches', { tab: 'past' })}
      />
      <MatchSection
        title={t('upcoming')}
        matches={laterMatches.filter(({ id }) => !invitationIds.includes(id))}
        maxCardCount={2}
        MatchComponent={MatchCard}
        onSeeAll={() => openTab('Matches', { tab: 'upcoming' })}
      />
      <MatchSection
        title={t('openMatches')}
        matches={home.openMatches}
        maxCardCount={1}
        MatchComponent={MatchCard}
        onSeeAll={() => navigation.navigate('OpenMatches')}
      />
    </>
  );
}
