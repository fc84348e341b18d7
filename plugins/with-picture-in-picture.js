const { readFileSync } = require("node:fs");
const { join } = require("node:path");
const { withMainActivity } = require("expo/config-plugins");

const CLASS_START = "class MainActivity : ReactActivity() {";
const IMPORTS = `import androidx.lifecycle.Lifecycle
import com.facebook.react.bridge.LifecycleEventListener
import com.facebook.react.uimanager.UIManagerHelper
import com.facebook.react.uimanager.common.UIManagerType
`;

/**
 * Keeps Android's picture-in-picture window rendering.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withPictureInPicture(config) {
	return withMainActivity(config, (activityConfig) => {
		const { contents } = activityConfig.modResults;
		if (contents.includes(IMPORTS)) return activityConfig;
		if (!contents.includes(CLASS_START)) throw new Error(`MainActivity.kt has no "${CLASS_START}"`);
		const members = readFileSync(join(__dirname, "picture-in-picture/main-activity-members.kt"), "utf8");
		activityConfig.modResults.contents = contents.replace(CLASS_START, `${IMPORTS}\n${CLASS_START}${members}`);
		return activityConfig;
	});
};
