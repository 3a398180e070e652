// Removes work that Jest adds to every render and that no test observes.
import once from 'lodash/once.js';

/** React captures a stack trace for each element, and uses it only in the text of its warnings. */
function omitStackTrace(moduleExports, functionName) {
  const createElement = moduleExports[functionName];
  moduleExports[functionName] = (...args) => {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    const element = createElement(...args);
    Error.stackTraceLimit = stackTraceLimit;
    return element;
  };
}

/** Each export of react-native is a getter that calls `require`, which Jest resolves every time. */
function memoizeGetters(moduleExports) {
  for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(moduleExports))) {
    if (get) Object.defineProperty(moduleExports, name, { get: once(get) });
  }
}

omitStackTrace(jest.requireActual('react'), 'createElement');
omitStackTrace(jest.requireActual('react/jsx-runtime'), 'jsx');
omitStackTrace(jest.requireActual('react/jsx-runtime'), 'jsxs');
memoizeGetters(jest.requireActual('react-native'));

// React reads the clock for each component, and the preset's mock of it records every call.
performance.now = () => Date.now();
