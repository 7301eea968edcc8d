import { execSync, spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import type { Writable } from 'node:stream';
import { createConcurrently, KillOnSignal, KillOthers, Logger, LogOutput } from 'concurrently';
import waitOn from 'wait-on';
import { FUNCTIONS_REGION } from '@/domain/api/calls';
import { buildEmulatorCommand } from './emulatorCommand';
import { getStackEnvironment, type StackConfig } from './stackConfig';
import { PORTS, PROJECT_ID } from './ports';
import { findStartupError } from './prerequisites';

export const TSX = 'node --import tsx';
export const BUILD_FUNCTIONS = `${TSX} scripts/buildFunctions.ts dev/functions/index.ts dev/functions/lib`;

interface Options {
  persistData: boolean;
  /** Additional commands by name. One of them must serve the web app. */
  commands: Record<string, string>;
  output: Writable;
}

/** Starts the emulators and the local adapter server. If one process exits, all are stopped. */
export async function startStack(
  stackConfig: StackConfig,
  { persistData, commands, output }: Options,
) {
  const startupError = await findStartupError(stackConfig);
  if (startupError) throw new Error(startupError);
  Object.assign(process.env, getStackEnvironment(stackConfig));
  mkdirSync(stackConfig.dataDir, { recursive: true });
  execSync(BUILD_FUNCTIONS, { stdio: 'inherit' });

  // Send each process one SIGINT only: a second one makes Firebase exit before exporting data.
  const interruptedPids = new Set<number>();
  const logger = new Logger({ prefixFormat: 'name' });
  const processes = createConcurrently(
    Object.entries({
      firebase: buildEmulatorCommand(stackConfig, persistData),
      local: `${TSX} dev/server/index.ts`,
      ...commands,
    }).map(([name, command]) => ({ name, command })),
    {
      logger,
      outputStream: output,
      controllers: [
        new LogOutput({ logger }),
        new KillOnSignal({ process }),
        new KillOthers({ logger, conditions: ['success', 'failure'], killSignal: 'SIGINT' }),
      ],
      spawn: (command, options) =>
        spawn(`exec ${command}`, { ...options, shell: true, detached: true }),
      kill(pid) {
        if (!interruptedPids.has(pid)) process.kill(-pid, 'SIGINT');
        interruptedPids.add(pid);
      },
    },
  );
  const exited = processes.result.then(
    () => true,
    () => false,
  );
  const stop = () => {
    for (const command of processes.commands) command.kill();
    return exited;
  };
  // The processes are detached, so they would outlive an uncaught exception.
  process.once('exit', stop);

  const { web, local, functions } = PORTS[stackConfig.name];
  const catalogue = `127.0.0.1:${functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/page-catalogue`;
  const resources = [`tcp:127.0.0.1:${web}`, `tcp:127.0.0.1:${local}`, `http-get://${catalogue}`];
  const started = waitOn({ resources, proxy: false, simultaneous: 1, timeout: 180_000 }).then(
    () => 'ready',
    stop,
  );
  if ((await Promise.race([started, exited])) !== 'ready') {
    throw new Error('Mahog stopped before it was ready.');
  }
  return { exited, stop };
}
