import { swapSides } from '../../src/features/results/score.js';

// Generates the same believable history on every run: [{ winner, loser, sets, dayCount, ... }],
// oldest first, with `sets` from the winner's side and `dayCount` days before today.

const HISTORY_DAY_COUNT = 330;
const OTHER_MATCH_COUNT = 250;
const PLACES = ['Club Las Encinas', 'Parque Norte', 'Academia Norte', 'Tenis El Prado'];
const START_HOURS = [9, 10, 11, 18, 19, 20];
const LEVEL_STRENGTHS = { amateur: 1, semi_pro: 2, pro: 5 };

// How often a player plays, by index in demo.players; 1 for the others. Regulars also win more.
const ACTIVITY_WEIGHTS = {
  1: 4,
  2: 2,
  3: 2,
  4: 2,
  5: 2,
  7: 5,
  10: 6,
  12: 6,
  14: 6,
  15: 5,
  18: 3,
  24: 4,
  29: 7,
  31: 3,
};

// The demo player's matches, oldest first: the opponent's index in demo.players, and the outcome.
const OPPONENT_INDEXES = [
  3, 1, 5, 3, 9, 4, 3, 6, 1, 5, 3, 12, 1, 4, 3, 8, 6, 2, 1, 3, 5, 4, 7, 10, 1, 11, 3,
];
const OUTCOMES = 'LLWWWWWWLWLLWWWWWWLWWLWLWWW';

/** A seeded Park–Miller generator. */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function getFraction() {
    state = (state * 48271) % modulus;
    return state / modulus;
  }

  return { getFraction, pickItem: (items) => items[Math.floor(getFraction() * items.length)] };
}

function generateWonSet(random) {
  const b = random.pickItem([0, 1, 2, 2, 3, 3, 3, 4, 4, 4, 5, 6, 6]);
  if (b < 6) {
    return { a: b === 5 ? 7 : 6, b };
  }
  const tbB = random.pickItem([2, 3, 4, 5, 6, 8]);
  return { a: 7, b, tbA: Math.max(7, tbB + 2), tbB };
}

function generateMatch(random, { winner, loser, dayCount }) {
  const sets = [generateWonSet(random), generateWonSet(random)];
  if (random.getFraction() < 0.4) {
    const [lostSet] = swapSides([generateWonSet(random)]);
    sets.splice(random.pickItem([0, 1]), 0, lostSet);
  }
  const [hour, place] = [random.pickItem(START_HOURS), random.pickItem(PLACES)];
  return { winner, loser, sets, dayCount, hour, place };
}

function generateDemoPlayerMatches(random, players) {
  return OPPONENT_INDEXES.map((opponentIndex, matchIndex) => {
    const pair = [players[0], players[opponentIndex]];
    const [winner, loser] = OUTCOMES[matchIndex] === 'W' ? pair : pair.toReversed();
    const dayCount = (OPPONENT_INDEXES.length - matchIndex) * 9 - 3;
    return generateMatch(random, { winner, loser, dayCount });
  });
}

function generateOtherMatches(random, players) {
  const getWeight = (player) => ACTIVITY_WEIGHTS[players.indexOf(player)] ?? 1;
  const getStrength = (player) => LEVEL_STRENGTHS[player.level] * getWeight(player);
  const pool = players.slice(1).flatMap((player) => Array(getWeight(player)).fill(player));

  return Array.from({ length: OTHER_MATCH_COUNT }, (_, matchIndex) => {
    const first = pool[matchIndex % pool.length];
    const second = random.pickItem(pool.filter((player) => player !== first));
    const firstWinProbability = getStrength(first) / (getStrength(first) + getStrength(second));
    const [winner, loser] =
      random.getFraction() < firstWinProbability ? [first, second] : [second, first];
    const dayCount = 2 + Math.floor(random.getFraction() * HISTORY_DAY_COUNT);
    return generateMatch(random, { winner, loser, dayCount });
  });
}

export function generateMatchHistory(players) {
  const random = createRandom(2027);
  return [
    ...generateDemoPlayerMatches(random, players),
    ...generateOtherMatches(random, players),
  ].sort((first, second) => second.dayCount - first.dayCount);
}
