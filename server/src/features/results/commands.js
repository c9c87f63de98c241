import { InvalidArgumentError } from 'commander';
import { parseIdArgument } from '../../operator/parseIdArgument.js';
import { printLine, printTable } from '../../operator/printTable.js';
import { cancelDispute } from '../../workflows/cancelUnplayedMatch.js';
import { settleDispute } from '../../workflows/validateResult.js';
import { listDisputedResults } from './queries.js';
import { requiresOperator } from './resultFields.js';
import { formatScore, parseScore } from './scoreText.js';

function parseScoreArgument(text) {
  const sets = parseScore(text);
  if (!sets) {
    throw new InvalidArgumentError(`score must look like "6-4 7-6(7-5)", received "${text}"`);
  }
  return sets;
}

function formatDisputeRow(result) {
  return {
    matchId: result.matchId,
    scheduledAt: result.scheduledAt,
    format: result.format,
    creator: result.creatorName ?? '(deleted)',
    opponent: result.opponentName ?? '(deleted)',
    submittedScore: formatScore(result.sets),
    disputedBy: result.disputedBy === result.creatorId ? 'creator' : 'opponent',
    correctedScore: result.correctedSets ? formatScore(result.correctedSets) : 'not played',
    disputeCount: result.disputeCount,
    waitsFor: requiresOperator(result) ? 'operator' : 'players',
    reason: result.disputeReason,
  };
}

export function registerResultCommands(program, context) {
  program
    .command('list-disputes')
    .description("list disputed matches, oldest first, with scores from the creator's side")
    .action(async () => {
      const results = await listDisputedResults(context.db);
      printTable(context, results.map(formatDisputeRow));
    });

  program
    .command('settle-dispute')
    .description('validate a disputed match with the given score')
    .argument('<matchId>', 'id from list-disputes', parseIdArgument)
    .argument('<score>', `from the creator's side, such as "6-4 7-6(7-5)"`, parseScoreArgument)
    .action(async (matchId, sets) => {
      await settleDispute(context, { matchId, sets });
      printLine(context, `Validated match ${matchId} as ${formatScore(sets)}.`);
    });

  program
    .command('cancel-dispute')
    .description('cancel a disputed match, with no points')
    .argument('<matchId>', 'id from list-disputes', parseIdArgument)
    .action(async (matchId) => {
      await cancelDispute(context, { matchId });
      printLine(context, `Cancelled match ${matchId}.`);
    });
}
