// Crashlytics adds an Xcode build phase that uploads symbols, and it fails without GoogleService-Info.plist.
module.exports = process.env.GOOGLE_SERVICES_PLIST
	? {}
	: { dependencies: { "@react-native-firebase/crashlytics": { platforms: { ios: { scriptPhases: [] } } } } };
