const { Agent } = require('node:http');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXMLHttpRequest = require('xhr2');

/** Node fires a longer timer at once. Firestore computes one after a test has moved the clock. */
const MAX_DELAY_MS = 2 ** 31 - 1;

class XMLHttpRequest extends NodeXMLHttpRequest {
  /** The emulator drops a reused connection, and Firestore then waits up to 15 s to retry. */
  nodejsHttpAgent = new Agent({ keepAlive: false });

  /** Firestore passes an empty string as the body of a GET, about which xhr2 warns. */
  send(body) {
    super.send(body || undefined);
  }
}

/** The emulator can close an idle connection just as a request reuses it. */
function fetchOnNewConnection(url, options = {}) {
  return fetch(url, { ...options, headers: { ...options.headers, Connection: 'close' } });
}

/** React Native's environment, with the network APIs that the Firebase SDK uses on a phone. */
module.exports = class AcceptanceEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.XMLHttpRequest = XMLHttpRequest;
    // Expo replaces the global `fetch` with one that needs a native module.
    this.global.nodeFetch = fetchOnNewConnection;
    this.global.setTimeout = (callback, delayMs = 0, ...parameters) => {
      const timer = setTimeout(callback, Math.min(delayMs, MAX_DELAY_MS), ...parameters);
      this.timers.push(timer);
      // Closing a Firestore connection starts a timer of 45 s, which would keep Jest running.
      return timer.unref();
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
