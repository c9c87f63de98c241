export { ClubEventsRow } from './components/ClubEventsRow';
export { ClubEventsSection } from './components/ClubEventsSection';
export { EventRow } from './components/EventRow';
export { EventsLocationButton } from './components/EventsLocationButton';
export { EventsSegment } from './components/EventsSegment';
export { openExternalUrl, openMapsApp } from './externalLinks';
