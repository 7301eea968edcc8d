import { runScript } from '@/dev/stack/runScript';
import { exportWebApp } from './exportWebApp';

// Without `--clear`, Metro reuses the values of an earlier .env file.
runScript(() => exportWebApp('.', { args: ['--clear'] }));
