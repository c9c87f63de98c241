export { ClashWarning } from './components/ClashWarning';
export { MatchActionButton } from './components/MatchActionButton';
export { MatchCard } from './components/MatchCard';
export { MatchCover } from './components/MatchCover';
export { NextMatchCard } from './components/NextMatchCard';
export { OpenMatchesSection } from './components/OpenMatchesSection';
export { formatPlace, isInPast } from './matchDisplay';
export { useShareMatch } from './useShareMatch';
