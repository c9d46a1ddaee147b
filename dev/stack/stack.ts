/** The addresses of one set of local servers. Development and each test run have their own. */
export interface Stack {
  projectId: string;
  /** The address at which clients reach the servers. */
  host: string;
  ports: Record<PortName, number>;
}

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  inbox: 8025,
  smtp: 2525,
  media: 8026,
  expo: 8081,
  // The Firebase CLI opens these for itself.
  firestoreWebSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type PortName = keyof typeof DEV_PORTS;

export function getFunctionUrl({ host, ports, projectId }: Stack, functionName: string): string {
  return `http://${host}:${ports.functions}/${projectId}/us-central1/${functionName}`;
}

export function getInboxUrl({ host, ports }: Stack): string {
  return `http://${host}:${ports.inbox}`;
}

export function getMediaServerUrl({ host, ports }: Stack): string {
  return `http://${host}:${ports.media}`;
}

/** Returns the stack under which this process runs. Expo inlines the variable in the dev app. */
export function getCurrentStack(): Stack {
  const json: unknown = process.env.EXPO_PUBLIC_DEV_STACK;
  if (typeof json !== 'string') {
    throw new Error('EXPO_PUBLIC_DEV_STACK is not set. Start this through an npm script.');
  }
  return JSON.parse(json) as Stack;
}
