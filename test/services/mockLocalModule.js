import fs from 'node:fs';
import path from 'node:path';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

const MODULES_DIRECTORY = path.join(__dirname, '..', '..', 'modules');

function readModuleSource(moduleName) {
  const fileName = `${moduleName}Module.${Platform.OS === 'ios' ? 'swift' : 'kt'}`;
  const relativePath = fs
    .readdirSync(MODULES_DIRECTORY, { recursive: true })
    .find((candidate) => path.basename(candidate) === fileName);
  return fs.readFileSync(path.join(MODULES_DIRECTORY, relativePath), 'utf8');
}

/**
 * Makes the mocked requireNativeModule return a mock of a local module. The mock has only the
 * functions that the current platform's source declares, so a name that differs fails the test.
 */
export function mockLocalModule(moduleName) {
  const source = readModuleSource(moduleName);
  const subscriptions = new Set();
  const nativeModule = {
    addListener(eventName, listener) {
      expect(source).toContain(`"${eventName}"`);
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit(eventName, event) {
      [...subscriptions]
        .filter((subscription) => subscription.eventName === eventName)
        .forEach((subscription) => subscription.listener(event));
    },
  };
  for (const [, functionName] of source.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\)/g)) {
    nativeModule[functionName] = jest.fn(async () => {});
  }
  requireNativeModule.mockImplementation((name) => {
    expect(source).toContain(`Name("${name}")`);
    return nativeModule;
  });
  return nativeModule;
}

export function buildCodedError(code) {
  return Object.assign(new Error(code), { code });
}
