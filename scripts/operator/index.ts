import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Server } from '@/functions/src/core/server';
import { parseInvocation, USAGE } from './parseInvocation';

function connectProject(projectId: string): Server {
  const app = initializeApp({ projectId });
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    now: () => new Date(),
    webUrl() {
      throw new Error('webUrl is not available to operator commands.');
    },
  };
}

async function runOperator(): Promise<string> {
  const invocation = parseInvocation(process.argv.slice(2), process.env);
  if (!invocation) return USAGE;
  return invocation.command.run(connectProject(invocation.projectId), invocation.argument);
}

runOperator().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
