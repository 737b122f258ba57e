import AsyncStorage from '@react-native-async-storage/async-storage';

const { getItem, removeItem, setItem } = AsyncStorage;
const originalMethods = { getItem, removeItem, setItem };

/** Makes methodName reject for every key that starts with keyPrefix, until restoreStorage. */
export function failStorage(methodName, keyPrefix = '') {
  AsyncStorage[methodName] = async (key, ...args) => {
    if (key.startsWith(keyPrefix)) throw new Error(`${methodName} failed for key ${key}`);
    return originalMethods[methodName](key, ...args);
  };
}

export function restoreStorage() {
  Object.assign(AsyncStorage, originalMethods);
}

export async function readAllStoredTexts() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
