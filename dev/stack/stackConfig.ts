import { PORTS, type Ports, type StackName } from './ports';

/** Configuration of one set of emulators and local adapters. */
export interface StackConfig {
  name: StackName;
  dataDir: string;
  /** `localhost` or this computer's LAN address. */
  host: string;
}

export const getServiceUrl = ({ name, host }: StackConfig, service: keyof Ports): string =>
  `http://${host}:${PORTS[name][service]}`;

export const getBindAddress = ({ host }: StackConfig): string =>
  host === 'localhost' ? '127.0.0.1' : '0.0.0.0';

/** Disables telemetry and other network access in the Firebase and Expo tools. */
export const OFFLINE_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const getStackEnvironment = (stackConfig: StackConfig) => ({
  ...OFFLINE_ENV,
  MAHOG_STACK_CONFIG: JSON.stringify(stackConfig),
  EXPO_PUBLIC_STACK: stackConfig.name,
  // The URL of a lazy bundle cannot address a file outside dev/, which is Metro's server root.
  EXPO_NO_METRO_LAZY: '1',
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${PORTS[stackConfig.name].firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${PORTS[stackConfig.name].auth}`,
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
});

/** Reads the configuration that the parent process set in `MAHOG_STACK_CONFIG`. */
export function readStackConfigFromEnv(): StackConfig {
  if (!process.env.MAHOG_STACK_CONFIG)
    throw new Error('MAHOG_STACK_CONFIG is not set. Run `npm run dev`.');
  return JSON.parse(process.env.MAHOG_STACK_CONFIG);
}
