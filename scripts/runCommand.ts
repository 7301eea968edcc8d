import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { OFFLINE_ENV } from '@/dev/stack/stackConfig';

interface Options {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs `command` with inherited stdio and throws on a non-zero exit code. */
export async function runCommand(command: string, args: string[], { cwd, env }: Options = {}) {
  const child = spawn(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENV, ...env },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Failed: ${command} ${args.join(' ')}`);
}
