export { ServicesProvider, useServices } from './ServicesContext';
export { PasskeyError } from './PasskeyError';
