import { startRedis } from "../../dev/server/deployment/data-servers";
import { startDevServer } from "../../dev/server/dev-server";
import { startJanus } from "../../dev/server/media-servers";
import { connectCall } from "../support/calls";
import { expect } from "../support/fixtures";
import { test as base, expectAudioAndVideo, listReceivedStreams } from "../support/webrtc";

const test = base.extend({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
	async janusInstances({}, use) {
		const firstInstance = await startJanus();
		const instances = [firstInstance, await startJanus(firstInstance.environment.JANUS_API_SECRET)];
		await use(instances);
		for (const instance of instances) await instance.stop();
	},

	async serverEnvironment({ janusInstances }, use) {
		const redis = await startRedis();
		const JANUS_URLS = janusInstances.map(({ environment }) => environment.JANUS_URLS).join();
		await use({ ...janusInstances[0].environment, JANUS_URLS, REDIS_URL: redis.url });
		await redis.stop();
	},

	async secondServer({ server, serverEnvironment }, use) {
		const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
		const environment = { ...serverEnvironment, DATABASE_URL, MEDIA_DIRECTORY, PORT: "0", LOG_LEVEL: "silent" };
		const secondServer = await startDevServer(environment);
		await use(secondServer);
		await secondServer.stop();
	},
});

test("a call between two server processes continues on a second Janus @webrtc", async ({
	janusInstances,
	secondServer,
	openSignedInDevice,
}) => {
	const openDevice = (username) =>
		openSignedInDevice(username, username === "maya" ? { apiUrl: secondServer.url } : {});
	const { alex, maya } = await connectCall(openDevice, "Video call");
	await expectAudioAndVideo([alex, maya]);

	const getStreamIds = async () => (await listReceivedStreams(alex, "video")).map(({ ssrc }) => ssrc);
	const previousStreamIds = await getStreamIds();
	await janusInstances[0].stop();
	await expect.poll(getStreamIds).not.toEqual(previousStreamIds);
	await expectAudioAndVideo([alex, maya]);
});
