export { TodayOnCourtSection } from './components/TodayOnCourtSection';
export { useCourtSummary } from './useCourtSummary';
