import { existsSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import config from '../../firebase.dev.json';
import { getBindAddress, type StackConfig } from './stackConfig';
import { PORTS, PROJECT_ID } from './ports';

const EMULATORS = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;

export const getExportDirectory = (stackConfig: StackConfig): string =>
  join(stackConfig.dataDir, 'firebase');

/** Writes a config with the stack's ports next to firestore.rules and returns the CLI command. */
export function buildEmulatorCommand(stackConfig: StackConfig, persistData: boolean): string {
  const ports = PORTS[stackConfig.name];
  const host = getBindAddress(stackConfig);
  const emulators = {
    ...config.emulators,
    ...Object.fromEntries(EMULATORS.map((name) => [name, { host, port: ports[name] }])),
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
    hub: { host: '127.0.0.1', port: ports.hub },
  };
  const configFile = `.firebase.${stackConfig.name}.json`;
  writeFileSync(configFile, JSON.stringify({ ...config, emulators }));

  const exportDirectory = relative('.', getExportDirectory(stackConfig));
  return [
    `firebase emulators:start --config ${configFile} --project ${PROJECT_ID}`,
    // Inspect mode runs all functions in one process, which uses far less memory.
    `--only auth,firestore,functions --inspect-functions ${ports.inspector}`,
    '--log-verbosity QUIET',
    persistData ? `--export-on-exit ${exportDirectory}` : '',
    persistData && existsSync(exportDirectory) ? `--import ${exportDirectory}` : '',
  ].join(' ');
}
