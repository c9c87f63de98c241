import { AboutStep } from './components/AboutStep';
import { AvailabilityStep } from './components/AvailabilityStep';
import { GameStep } from './components/GameStep';
import { LocationStep } from './components/LocationStep';

export const PROFILE_STEPS = [
  { name: 'about', fieldNames: ['displayName', 'description'], Fields: AboutStep },
  { name: 'location', fieldNames: ['location', 'radiusKm'], Fields: LocationStep },
  { name: 'game', fieldNames: ['level', 'surface', 'racquet'], Fields: GameStep },
  { name: 'availability', fieldNames: ['availability'], Fields: AvailabilityStep },
];
