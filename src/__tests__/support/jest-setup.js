require("@shopify/react-native-skia/jestSetup");
require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const mockLayout = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: mockLayout(844),
		measureFirstChildLayout: mockLayout(844),
		measureItemLayout: mockLayout(10),
	};
});
// jest-expo's own mock has no AES and no randomness. These implementations use Node's Web Crypto.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () => jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"));
jest.mock("expo-crypto/build/ExpoCrypto", () => jest.requireActual("expo-crypto/build/ExpoCrypto.web"));
// jest-expo stubs the native module behind expo/fetch. Node's own fetch streams in the same way.
jest.mock("expo/fetch", () => ({ fetch: require("node:vm").runInThisContext("fetch") }));
// jest-expo has no mock for the native video player.
jest.mock("expo-video", () => ({}));
jest.mock("expo-localization", () => ({
	__esModule: true,
	getLocales: () => [{ languageTag: "en-US", languageCode: "en", regionCode: "US" }],
	getCalendars: () => [{ timeZone: "UTC", uses24hourClock: true, firstWeekday: 2 }],
}));

// A query that is created after its client has stopped keeps a five-minute garbage-collection timer.
require("@tanstack/react-query").timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
	clearTimeout,
	setInterval,
	clearInterval,
});

jest.spyOn(console, "info").mockImplementation(() => {});
require("@/src/i18n");
