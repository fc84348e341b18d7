import * as Audio from "expo-audio";
import * as DocumentPicker from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import * as IntentLauncher from "expo-intent-launcher";
import * as KeepAwake from "expo-keep-awake";
import * as Sharing from "expo-sharing";
import { Platform } from "react-native";
import { nativeAudioPlayerService } from "@/src/services/audio-player/native";
import { nativeFileService } from "@/src/services/files/native";
import { nativeMediaPickerService } from "@/src/services/media-picker/native";
import { nativeVoiceRecorderService } from "@/src/services/voice-recorder/native";
import { createId } from "@/src/utils/ids";

// expo-file-system runs against the in-memory native module that it ships for tests.
jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: jest.fn(async () => {}),
	deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-audio", () => ({
	RecordingPresets: jest.requireActual("expo-audio/build/RecordingConstants").RecordingPresets,
	AudioModule: { AudioRecorder: jest.fn() },
	setAudioModeAsync: jest.fn(),
	createAudioPlayer: () => ({ addListener: () => ({ remove() {} }), play() {}, remove() {}, release() {} }),
}));

const REQUEST = { url: "http://127.0.0.1/media", headers: {} };

function createFile(content) {
	const file = new File(Paths.cache, createId());
	file.create();
	file.write(content);
	return file;
}

afterEach(() => jest.restoreAllMocks());

describe("files", () => {
	test("a queued file moves out of the cache directory", async () => {
		await nativeFileService.moveFile(createFile("abc").uri, "queue/a.txt");
		expect(await nativeFileService.findFile("queue/a.txt")).toEqual({
			uri: "file:///mock/document/queue/a.txt",
			bytes: 3,
		});
		expect(await nativeFileService.listFiles("queue")).toEqual(["queue/a.txt"]);
	});

	test("a range upload sends only that range", async () => {
		jest.spyOn(File.prototype, "upload").mockImplementation(async function (_url, { httpMethod }) {
			return { status: 204, body: `${httpMethod} ${await this.text()}` };
		});
		const { body } = await nativeFileService.uploadRange(
			createFile("0123456789").uri,
			{ offset: 6, length: 3 },
			REQUEST,
		);
		expect(body).toBe("PATCH 678");
	});

	test.each(["response has status 401", "response has status: 401"])(
		'the failure "%s" becomes a status',
		async (message) => {
			jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error(`Unable to download a file: ${message}`));
			expect(await nativeFileService.downloadFile("cache/b", REQUEST)).toEqual({ status: 401 });
		},
	);

	test("an interrupted download leaves no file", async () => {
		jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file) => {
			file.create();
			throw new Error("connection lost");
		});
		await expect(nativeFileService.downloadFile("cache/c", REQUEST)).rejects.toThrow("connection lost");
		expect(await nativeFileService.findFile("cache/c")).toBeUndefined();
	});

	test.each([
		["Plan #2 100%?.pdf", "Plan #2 100%?.pdf"],
		["..", "_"],
		[`${"é".repeat(200)}.pdf`, `${"é".repeat(125)}.pdf`],
	])("sharing uses a safe form of name %#", async (fileName, expectedName) => {
		await nativeFileService.shareFile(createFile("abc").uri, fileName);
		expect(decodeURIComponent(Sharing.shareAsync.mock.lastCall[0])).toBe(`file:///mock/cache/shared/${expectedName}`);
	});

	test("a document opens in a viewer on Android, and in the share sheet on iOS", async () => {
		Sharing.shareAsync.mockClear();
		IntentLauncher.startActivityAsync.mockReset().mockResolvedValue({});
		await nativeFileService.openFile(createFile("abc").uri, "plan.pdf");
		expect([IntentLauncher.startActivityAsync.mock.calls, Sharing.shareAsync.mock.calls]).toMatchObject(
			Platform.select({
				android: [[["android.intent.action.VIEW", { flags: 1 }]], []],
				ios: [[], [["file:///mock/cache/shared/plan.pdf"]]],
			}),
		);
	});

	test("a document that no app opens goes to the share sheet", async () => {
		IntentLauncher.startActivityAsync.mockRejectedValue(new Error("No Activity found to handle Intent"));
		await nativeFileService.openFile(createFile("abc").uri, "plan.xyz");
		expect(Sharing.shareAsync).toHaveBeenLastCalledWith("file:///mock/cache/shared/plan.xyz");
	});
});

describe("pickers", () => {
	test("a HEIC photo becomes a JPEG of at most 2560 pixels", async () => {
		const [original, converted] = [createFile("heic"), createFile("jpg")];
		const image = {
			width: 3000,
			height: 4000,
			release() {},
			saveAsync: async () => ({ uri: converted.uri, width: 1920, height: 2560 }),
		};
		const context = { resize: jest.fn(() => context), renderAsync: async () => image, release() {} };
		ImageManipulator.manipulate.mockReturnValue(context);
		ImagePicker.launchImageLibraryAsync.mockResolvedValue({
			assets: [{ uri: original.uri, type: "image", fileName: "IMG_1.HEIC", mimeType: "image/heic" }],
		});
		expect(await nativeMediaPickerService.pickFiles("library")).toMatchObject([
			{ uri: converted.uri, fileName: "IMG_1.jpg", bytes: 3 },
		]);
		expect(context.resize).toHaveBeenCalledWith({ width: 1920 });
		expect(original.exists).toBe(false);
	});

	test("a cancelled picker gives no files", async () => {
		DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
		expect(await nativeMediaPickerService.pickFiles("documents")).toEqual([]);
	});
});

describe("recorder", () => {
	function mockRecorder(overrides = {}) {
		const recorder = { prepareToRecordAsync: jest.fn(), record: jest.fn(), release: jest.fn(), ...overrides };
		Audio.AudioModule.AudioRecorder.mockReturnValue(recorder);
		return recorder;
	}

	test("it records mono AAC with metering", async () => {
		mockRecorder();
		await nativeVoiceRecorderService.startRecorder();
		expect(Audio.AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
			extension: ".m4a",
			numberOfChannels: 1,
			isMeteringEnabled: true,
			outputFormat: Platform.OS === "ios" ? "aac " : "mpeg4",
		});
	});

	test("a failed start releases the microphone", async () => {
		const recorder = mockRecorder({ prepareToRecordAsync: () => Promise.reject(new Error("busy")) });
		await expect(nativeVoiceRecorderService.startRecorder()).rejects.toThrow("busy");
		expect(recorder.release).toHaveBeenCalled();
	});
});

test("the player keeps the screen awake until it is released", async () => {
	const player = await nativeAudioPlayerService.createPlayer("file:///voice.m4a", jest.fn());
	player.play();
	expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenLastCalledWith("audio-player");
	player.release();
	expect(KeepAwake.deactivateKeepAwake).toHaveBeenLastCalledWith("audio-player");
});
