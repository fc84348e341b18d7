import { Platform } from "react-native";
import { nativeAudioPlayerService } from "@/src/services/audio-player/native";
import { nativeFileService } from "@/src/services/files/native";
import type { FilePath } from "@/src/services/files/types";
import { nativeMediaPickerService } from "@/src/services/media-picker/native";
import { NO_MEASUREMENTS, type PickedFile, type PickerSource } from "@/src/services/media-picker/types";
import { nativeVoiceRecorderService } from "@/src/services/voice-recorder/native";
import { createId } from "@/src/utils/ids";
import type { FakeDevice } from "./fake-device";
import { type BlobStore, createMemoryBlobStore } from "./fake-files";
import { createFakeMediaServices, type MediaServices } from "./fake-media";

const FILE_INPUTS: Record<PickerSource, { accept?: string; multiple?: boolean }> = {
	cameraPhoto: { accept: "image/*" },
	cameraVideo: { accept: "video/*" },
	cameraAvatar: { accept: "image/*" },
	libraryAvatar: { accept: "image/*" },
	library: { accept: "image/*,video/*", multiple: true },
	documents: { multiple: true },
};

/** One cache per tab, so files survive a reload. Outside a secure context there is only memory. */
function createBrowserBlobStore(): BlobStore {
	const objectUrls: Pick<BlobStore, "createUri" | "resolveUri"> = {
		createUri: (blob) => URL.createObjectURL(blob),
		resolveUri: async (uri) => (await fetch(uri)).blob(),
	};
	if (!isSecureContext) return { ...createMemoryBlobStore(), ...objectUrls };
	sessionStorage.fileCacheName ??= createId();
	const cache = caches.open(sessionStorage.fileCacheName);
	return {
		...objectUrls,
		listPaths: async () => (await (await cache).keys()).map(({ url }) => new URL(url).pathname.slice(1) as FilePath),
		readBlob: async (path) => (await (await cache).match(`/${path}`))?.blob(),
		writeBlob: async (path, blob) => (await cache).put(`/${path}`, new Response(blob)),
		deleteBlob: async (path) => void (await (await cache).delete(`/${path}`)),
	};
}

async function describeFile(file: File, source: PickerSource): Promise<PickedFile> {
	const properties = {
		...NO_MEASUREMENTS,
		uri: URL.createObjectURL(file),
		bytes: file.size,
		fileName: file.name,
		mime: file.type,
	};
	if (source === "documents") return { ...properties, kind: "file" };
	if (file.type.startsWith("video/")) return { ...properties, kind: "video" };
	const { width, height } = await createImageBitmap(file).catch(() => NO_MEASUREMENTS);
	return { ...properties, kind: "image", width, height };
}

async function pickBrowserFiles(source: PickerSource): Promise<PickedFile[]> {
	const input: HTMLInputElement = Object.assign(document.createElement("input"), { type: "file" }, FILE_INPUTS[source]);
	await new Promise((resolve) => {
		input.onchange = resolve;
		input.oncancel = resolve;
		input.click();
	});
	return Promise.all(Array.from(input.files ?? [], (file) => describeFile(file, source)));
}

async function downloadInBrowser(uri: string, fileName = ""): Promise<void> {
	Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

/** A phone uses its real files, pickers and microphone. A browser uses its file dialog and downloads. */
export function createPreviewMediaServices(device: FakeDevice): Partial<MediaServices> {
	const audioPlayer = nativeAudioPlayerService;
	if (Platform.OS !== "web") {
		return {
			audioPlayer,
			files: nativeFileService,
			mediaPicker: nativeMediaPickerService,
			voiceRecorder: nativeVoiceRecorderService,
		};
	}
	const fakes = createFakeMediaServices(device, createBrowserBlobStore());
	return {
		...fakes,
		audioPlayer,
		files: {
			...fakes.files,
			openFile: downloadInBrowser,
			shareFile: downloadInBrowser,
			shareTextFile: (text, fileName) => downloadInBrowser(URL.createObjectURL(new Blob([text])), fileName),
		},
		mediaPicker: { ...fakes.mediaPicker, pickFiles: pickBrowserFiles },
		photoLibrary: { ...fakes.photoLibrary, saveFile: downloadInBrowser },
	};
}
