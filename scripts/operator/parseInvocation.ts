import { parseArgs } from 'node:util';
import { type Command, COMMANDS } from './commands';

const EMULATOR_VARIABLES = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'];

const formatCommand = ({ name, parameter, description }: Command) =>
  `  ${name} ${parameter}`.padEnd(28) + description;

export const USAGE = `Usage: npm run operator -- COMMAND ARGUMENT --project PROJECT_ID

Commands:
${COMMANDS.map(formatCommand).join('\n')}

Uses application default credentials (gcloud auth application-default login).
To use the emulators, set ${EMULATOR_VARIABLES.join(' and ')}.`;

type Environment = Record<string, string | undefined>;

interface Invocation {
  command: Command;
  argument: string;
  projectId: string;
}

/** Prevents a run that would reach one emulator and one production service. */
function checkEmulatorVariables(environment: Environment, projectId: string): void {
  const missingVariables = EMULATOR_VARIABLES.filter((name) => !environment[name]);
  const isEmulatorRun =
    projectId.startsWith('demo-') || missingVariables.length < EMULATOR_VARIABLES.length;
  if (isEmulatorRun && missingVariables.length > 0)
    throw new Error(`Set ${missingVariables.join(' and ')} to use the emulators.`);
}

/** Returns null if `args` asks for the usage text. */
export function parseInvocation(args: string[], environment: Environment): Invocation | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { project: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  const [name, argument, ...extraArguments] = positionals;
  if (values.help || name === undefined) return null;

  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) throw new Error(`Unknown command "${name}".\n\n${USAGE}`);
  if (!argument || extraArguments.length > 0)
    throw new Error(`${name} takes exactly one argument: ${command.parameter}.`);
  if (!values.project) throw new Error('The option --project PROJECT_ID is required.');
  checkEmulatorVariables(environment, values.project);
  return { command, argument: argument.trim(), projectId: values.project };
}
