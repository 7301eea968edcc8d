/** The `demo-` prefix keeps the Firebase tools from reaching any real project. */
export const PROJECT_ID = 'demo-mahog';

const DEV_PORTS = {
  web: 8081,
  local: 8787,
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  inspector: 9230,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof DEV_PORTS;

/** The test stack uses separate ports, so it can run alongside `npm run dev`. */
export const PORTS = {
  dev: DEV_PORTS,
  test: Object.fromEntries(
    Object.entries(DEV_PORTS).map(([name, port]) => [name, port + 10_000]),
  ) as Ports,
};

export type StackName = keyof typeof PORTS;
