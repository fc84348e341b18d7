import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { type MediaServer, requireNamespaceAddress, startCoturn, startJanus } from "../../dev/server/media-servers";
import { test as base, expect } from "./fixtures";
import { createFakeDeviceArguments } from "./webrtc-browser";

/** Gives each test its own Janus. Such a test needs the tag `@webrtc`, which runs it in a network namespace. */
export const test = base.extend<{ usesTurn: boolean }>({
	usesTurn: [false, { option: true }],

	launchOptions: [
		async ({ launchOptions }, use) => {
			requireNamespaceAddress();
			const directory = await mkdtemp(join(tmpdir(), "tern-speech-"));
			await use({ ...launchOptions, args: [...launchOptions.args, ...createFakeDeviceArguments(directory, 5)] });
			await rm(directory, { recursive: true });
		},
		{ scope: "worker" },
	],

	async serverEnvironment({ usesTurn }, use) {
		requireNamespaceAddress();
		const servers: MediaServer[] = [await startJanus(), ...(usesTurn ? [await startCoturn()] : [])];
		await use(Object.assign({}, ...servers.map(({ environment }) => environment)));
		for (const server of servers) await server.stop();
	},

	async createDevice({ createDevice }, use) {
		await use(async (path, options) => {
			const page = await createDevice(path, options);
			await page.addScriptTag({ path: "e2e/support/webrtc-probe.js" });
			return page;
		});
	},
});

/** The `inbound-rtp` statistics of the page's open connections. */
export function listReceivedStreams(page: Page, kind: "audio" | "video") {
	return page.evaluate(async (expectedKind) => {
		const connections = globalThis.peerConnections.filter(({ connectionState }) => connectionState === "connected");
		const reports = await Promise.all(connections.map((connection) => connection.getStats()));
		const entries = reports.flatMap((report) => [...report.values()]);
		return entries.filter((entry) => entry.type === "inbound-rtp" && entry.kind === expectedKind);
	}, kind);
}

/** Waits until exactly `expectedCount` streams have decoded new frames, or played new sound. */
export async function expectFlowingStreams(page: Page, kind: "audio" | "video", expectedCount: number) {
	const [counter, minIncrease] = kind === "audio" ? ["totalAudioEnergy", 0.001] : ["framesDecoded", 2];
	const initialStreams = await listReceivedStreams(page, kind);
	const getIncrease = (stream) => stream[counter] - (initialStreams.find(({ id }) => id === stream.id)?.[counter] ?? 0);
	await expect
		.poll(
			async () => (await listReceivedStreams(page, kind)).filter((entry) => getIncrease(entry) > minIncrease).length,
			{ message: `flowing ${kind} streams` },
		)
		.toBe(expectedCount);
}

export async function expectAudioAndVideo(pages: Page[]) {
	const expectations = pages.flatMap((page) => [
		expectFlowingStreams(page, "audio", pages.length - 1),
		expectFlowingStreams(page, "video", pages.length - 1),
	]);
	await Promise.all(expectations);
}

/** "microphone", "user" or "environment" for each device that is still capturing. */
export function listOpenDevices(page: Page) {
	return page.evaluate(() =>
		globalThis.capturedTracks
			.filter(({ track }) => track.readyState === "live")
			.map(({ source }) => source)
			.sort(),
	);
}
