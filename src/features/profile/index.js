export { formatAvailabilityBlock, sortBlocks } from './availability';
export { AvailabilityList } from './components/AvailabilityList';
export { CityField } from './components/CityField';
export { CityPrompt } from './components/CityPrompt';
export { CitySearchSheet } from './components/CitySearchSheet';
export { ProfileAvatar, ProfileSummary } from './components/ProfileSummary';
export { citySchema } from './profileForm';
export { listRadiusOptions, useRadiusUpdate } from './searchRadius';
