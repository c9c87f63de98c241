import { Command } from 'commander';

/** Adds every feature's commands to `program`. They print to `context.output`. */
export function createOperatorProgram(context, program = new Command()) {
  program.name('npm run operator --').description("Volea's operator console");
  for (const feature of context.features) {
    feature.registerCommands?.(program, context);
  }
  return program;
}
