/** The real module `moduleName`, with each hook recording its calls. */
export const spyOnHooks = moduleName => {
  const actual = jest.requireActual(moduleName);
  const spies = Object.keys(actual)
    .filter(name => name.startsWith('use'))
    .map(name => [name, jest.fn(actual[name])]);
  return { __esModule: true, ...actual, ...Object.fromEntries(spies) };
};
