import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const MAX_BUNDLE_MIB = 8;
const NON_APP_SOURCE = /^\/?(dev|server|e2e|bench)\//;

for (const platform of ["ios", "android"]) {
	const directory = `dist/_expo/static/js/${platform}`;
	const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
	if (!fileName) throw new Error(`No Hermes bundle in ${directory}`);
	const bundlePath = join(directory, fileName);

	const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
	const nonAppSources = sources.filter((source) => NON_APP_SOURCE.test(source));
	if (nonAppSources.length > 0) throw new Error(`The ${platform} bundle includes ${nonAppSources.join(", ")}`);

	const sizeMib = statSync(bundlePath).size / 2 ** 20;
	console.log(`${platform}: ${sizeMib.toFixed(3)} MiB`);
	if (sizeMib > MAX_BUNDLE_MIB) throw new Error(`The ${platform} bundle exceeds MAX_BUNDLE_MIB=${MAX_BUNDLE_MIB}`);
}
