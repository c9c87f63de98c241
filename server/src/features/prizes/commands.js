import { InvalidArgumentError } from 'commander';
import { parseIdArgument } from '../../operator/parseIdArgument.js';
import { printLine, printTable } from '../../operator/printTable.js';
import { cleanLine, countCodePoints } from '../../utils/text.js';
import { listAllPrizes } from './queries.js';
import { addPrize, editPrize, listPrizeUnlocks, retirePrize } from './service.js';

const MAX_POINTS = 1_000_000;

function parsePoints(text) {
  const points = Number(text);
  if (!/^\d+$/.test(text) || points < 1 || points > MAX_POINTS) {
    throw new InvalidArgumentError(`points must be an integer between 1 and ${MAX_POINTS}`);
  }
  return points;
}

function createTextParser(maxLength) {
  return (rawText) => {
    const text = cleanLine(rawText);
    const length = countCodePoints(text);
    if (length < 1 || length > maxLength) {
      throw new InvalidArgumentError(
        `length must be between 1 and ${maxLength}, received ${length}`,
      );
    }
    return text;
  };
}

const PRIZE_OPTIONS = [
  ['--title <text>', 'name of the prize', createTextParser(120)],
  ['--points <integer>', 'points that unlock it', parsePoints],
  ['--description <text>', 'shown to every player', createTextParser(500)],
  ['--claim <text>', 'how to claim it, shown once it is unlocked', createTextParser(500)],
];

function toPrizeFields({ title, points, description, claim }) {
  return { title, pointsRequired: points, description, claimInstructions: claim };
}

export function registerPrizeCommands(program, context) {
  program
    .command('list-prizes')
    .description('list all prizes, with the number of players who unlocked each')
    .action(async () => printTable(context, await listAllPrizes(context.db)));

  const addCommand = program
    .command('add-prize')
    .description('add a prize, and unlock it for the players who already have the points')
    .action(async (options) => {
      const prize = await addPrize(context, toPrizeFields(options));
      printLine(context, `Added prize ${prize.id}: ${prize.title}`);
    });

  const editCommand = program
    .command('edit-prize')
    .description('change a prize; players who unlocked it keep it')
    .argument('<prizeId>', 'id from list-prizes', parseIdArgument)
    .action(async (prizeId, options, command) => {
      if (Object.keys(options).length === 0) {
        command.error('error: one of --title, --points, --description and --claim is required');
      }
      const prize = await editPrize(context, { prizeId, changes: toPrizeFields(options) });
      printLine(context, `Updated prize ${prize.id}: ${prize.title}`);
    });

  for (const option of PRIZE_OPTIONS) {
    addCommand.requiredOption(...option);
    editCommand.option(...option);
  }

  program
    .command('retire-prize')
    .description('stop offering a prize')
    .argument('<prizeId>', 'id from list-prizes', parseIdArgument)
    .action(async (prizeId) => {
      const prize = await retirePrize(context, { prizeId });
      printLine(context, `Retired prize ${prize.id}: ${prize.title}`);
    });

  program
    .command('list-prize-unlocks')
    .description('list who unlocked a prize, with their number of distinct opponents')
    .argument('<prizeId>', 'id from list-prizes', parseIdArgument)
    .action(async (prizeId) => printTable(context, await listPrizeUnlocks(context, { prizeId })));
}
