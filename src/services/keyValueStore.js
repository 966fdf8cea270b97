import AsyncStorage from '@react-native-async-storage/async-storage';

export function createKeyValueStore() {
  return {
    /** Resolves with null for a missing key. */
    readValue: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
    writeValue: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    /** Atomically merges an object of primitive values into the stored object. */
    mergeValue: (key, changes) => AsyncStorage.mergeItem(key, JSON.stringify(changes)),
  };
}
