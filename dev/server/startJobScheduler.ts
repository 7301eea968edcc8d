import { MINUTE } from '@/domain/time/durations';
import type { Server } from '@/functions/src/core/server';
import { jobs } from '@/functions/src/registry';

/** Runs every job immediately and then once a minute, because the emulators ignore schedules. */
export async function startJobScheduler(server: Server): Promise<void> {
  for (const [name, job] of Object.entries(jobs)) {
    await job.run(server).catch((error) => console.error(`[timer] ${name} failed:`, error));
  }
  setTimeout(startJobScheduler, MINUTE, server);
}
