import { addPrize } from '../../src/features/prizes/service.js';

const PRIZES = [
  {
    title: 'A can of match balls',
    description: 'Four new balls for your next match.',
    pointsRequired: 100,
  },
  {
    title: 'A free restring',
    description: 'Your racquet, strung at the tension you like.',
    pointsRequired: 250,
  },
  {
    title: 'An hour with a coach',
    description: 'A private lesson on the shot you choose.',
    pointsRequired: 500,
  },
];

export async function seedPrizes(context) {
  for (const prize of PRIZES) {
    const claimInstructions = 'Show this screen at the Club Las Encinas front desk.';
    await addPrize(context, { ...prize, claimInstructions });
  }
}
