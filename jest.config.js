const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ESM_PACKAGES = "@shopify|tinybase|uuid|lucide-react-native|marked|github-slugger";

function createProject(platform, testMatch) {
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ["<rootDir>/src/__tests__"],
		testMatch,
		transform: {
			"\\.m?[jt]sx?$": [
				"babel-jest",
				{ presets: ["expo/internal/babel-preset"], caller: { name: "metro", bundler: "jest", platform } },
			],
		},
		transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace("(?!(", `(?!(${ESM_PACKAGES}|`)),
		resolver: "react-native-worklets/jest/resolver",
		moduleNameMapper: {
			// The Node build, because the tests reach real servers.
			"^axios$": require.resolve("axios"),
			// The source, as in Metro. The precompiled build has lost its worklets.
			"^react-native-gesture-handler/ReanimatedSwipeable$":
				"react-native-gesture-handler/src/components/ReanimatedSwipeable",
		},
		setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/jest-setup.js"],
	};
}

module.exports = {
	projects: [
		createProject("ios", ["**/*.test.ts?(x)"]),
		// The other directories hold logic that does not depend on the platform.
		createProject("android", ["**/{screens,services}/**/*.test.ts?(x)"]),
	],
	// With a cold cache, the first screen test transforms every route.
	testTimeout: 300_000,
};
