const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];

/** The names of the network APIs that the current test has called. */
export const networkCalls: string[] = [];

/** Runs every test as in airplane mode, and fails one that tries to reach the network. */
export function installNetworkGuard() {
  for (const name of NETWORK_GLOBALS) {
    globalThis[name] = function refuseRequest() {
      networkCalls.push(name);
      throw new TypeError(`${name} was called with no network`);
    };
  }
  afterEach(() => expect(networkCalls.splice(0)).toEqual([]));
}
