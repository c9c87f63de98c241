export { MatchResultSection } from './components/MatchResultSection';
export { MissingResultCard } from './components/MissingResultCard';
export { NoResultsState } from './components/NoResultsState';
export { ResultToValidateCard } from './components/ResultToValidateCard';
export { Scoreboard } from './components/Scoreboard';
