/** Runs every promise callback that is ready. */
export const drainMicrotasks = () =>
  new Promise(resolve => setImmediate(resolve));

/** Holds each storage or file call until the test decides its outcome. */
export const createCallScheduler = () => {
  const pendingCalls = [];

  const deferCall =
    method =>
    (...args) =>
      new Promise((resolve, reject) => {
        pendingCalls.push({
          applyCall: () => method(...args),
          resolve,
          reject,
        });
      });

  return {
    hasPendingCalls: () => pendingCalls.length > 0,

    deferMethods: (service, names) => ({
      ...service,
      ...Object.fromEntries(
        names.map(name => [name, deferCall(service[name])]),
      ),
    }),

    /** `outcome` is "success", "failure" or "failure-after-effect". */
    settleCall: async (choice, outcome) => {
      const [call] = pendingCalls.splice(choice % pendingCalls.length, 1);
      const value = outcome === 'failure' ? undefined : await call?.applyCall();
      if (outcome === 'success') {
        call?.resolve(value);
      } else {
        call?.reject(new Error('Injected failure'));
      }
      await drainMicrotasks();
    },

    /** As in a kill: no call settles, and the bits of `mask` say which took effect. */
    abandonCalls: mask =>
      Promise.all(
        pendingCalls
          .splice(0)
          .filter((_, index) => (mask >> index) & 1)
          .map(call => call.applyCall()),
      ),
  };
};
