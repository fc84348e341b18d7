import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { KeyValueStorage, SecureStorage } from "./types";

// The default class is unreadable while the phone is locked, when an answered call needs the tokens.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
	getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
	setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
	removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export const nativeStorage: KeyValueStorage = AsyncStorage;
