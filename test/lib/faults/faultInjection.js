import { createFakeServices } from '../../../dev/createFakeServices';
import { FakeFiles } from '../../../dev/FakeFiles';
import { FakeImages } from '../../support/FakeImages';
import { NodeSamples } from '../../support/NodeSamples';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

const METHOD_NAMES = {
  archive: ['createZip', 'listEntries', 'extractZip'],
  files: [
    'getFreeBytes',
    'hasFile',
    'getFileSize',
    'readBytes',
    'readHeader',
    'readText',
    'writeBytes',
    'writeText',
    'copyFile',
    'moveFile',
    'deleteFile',
    'hasDirectory',
    'getDirectorySize',
    'createDirectory',
    'listFiles',
    'moveDirectory',
    'deleteDirectory',
  ],
  keyValueStore: ['readValue', 'writeValue', 'mergeValue'],
  sqlite: ['openConnection'],
};
const CONNECTION_METHOD_NAMES = ['execAsync', 'runAsync', 'getAllAsync'];

const samples = new NodeSamples();

/** Returns services over a copy of the stored files, with ids and a clock that repeat across copies. */
export function copyInstallation({ files: sourceFiles }) {
  const files = new FakeFiles();
  files.bytesByUri = new Map(sourceFiles.bytesByUri);
  let idCount = 0;
  return {
    ...createFakeServices({ files, samples }),
    clock: { getNow: () => NOW_MS },
    ids: { createId: () => `id-${(idCount += 1)}` },
    images: new FakeImages({ files }),
  };
}

/**
 * Intercepts every storage operation of services. After startCounting(shouldFail), operations are
 * numbered from 1, and each one for which shouldFail(operationNumber) is true rejects without running.
 */
export function interceptOperations(services) {
  let operationCount = 0;
  let shouldFail = () => false;

  function interceptMethods(target, methodNames) {
    for (const methodName of methodNames) {
      const method = target[methodName].bind(target);
      target[methodName] = async (...parameters) => {
        operationCount += 1;
        if (shouldFail(operationCount)) {
          throw new Error(`Injected failure of operation ${operationCount}, ${methodName}`);
        }
        const result = await method(...parameters);
        if (methodName === 'openConnection') {
          interceptMethods(result, CONNECTION_METHOD_NAMES);
        }
        return result;
      };
    }
  }

  for (const [serviceName, methodNames] of Object.entries(METHOD_NAMES)) {
    interceptMethods(services[serviceName], methodNames);
  }
  return {
    getOperationCount: () => operationCount,
    startCounting(predicate) {
      operationCount = 0;
      shouldFail = predicate;
    },
  };
}
