import { getLongEdgeLimit } from "@tern/protocol/media";
import { delay } from "es-toolkit/promise/delay";
import * as DocumentPicker from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { MODAL_DISMISSAL_MS } from "@/src/utils/modal-dismissal";
import { type MediaPickerService, NO_MEASUREMENTS, type PickedFile, type PickerSource } from "./types";

const MAX_PHOTO_EDGE = 2560;
const MAX_SELECTION_COUNT = 20;
/** Converting these to JPEG would lose their animation or transparency. */
const UNCONVERTED_MIMES = ["image/gif", "image/png", "image/webp"];
const AVATAR_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: "images", allowsEditing: true, aspect: [1, 1] };

const PICKER_LAUNCHERS: Record<Exclude<PickerSource, "documents">, () => Promise<ImagePicker.ImagePickerResult>> = {
	cameraPhoto: () => ImagePicker.launchCameraAsync({ mediaTypes: "images" }),
	cameraVideo: () => ImagePicker.launchCameraAsync({ mediaTypes: "videos" }),
	cameraAvatar: () => ImagePicker.launchCameraAsync(AVATAR_OPTIONS),
	libraryAvatar: () => ImagePicker.launchImageLibraryAsync(AVATAR_OPTIONS),
	library: () =>
		ImagePicker.launchImageLibraryAsync({
			mediaTypes: ["images", "videos"],
			allowsMultipleSelection: true,
			orderedSelection: true,
			selectionLimit: MAX_SELECTION_COUNT,
			shouldDownloadFromNetwork: true,
		}),
};

function describeAsset(asset: ImagePicker.ImagePickerAsset): PickedFile {
	const file = new File(asset.uri);
	return {
		kind: asset.type === "video" ? "video" : "image",
		uri: asset.uri,
		bytes: file.size,
		fileName: asset.fileName ?? file.name,
		mime: asset.mimeType ?? "application/octet-stream",
		width: asset.width || null,
		height: asset.height || null,
		durationMs: asset.duration || null,
		waveform: null,
	};
}

/** Replaces a photo, HEIC included, with a smaller upright JPEG that has no metadata. */
async function convertPhoto(photo: PickedFile): Promise<PickedFile> {
	const context = ImageManipulator.manipulate(photo.uri);
	// The picker's dimensions may ignore rotation, so the decoded image is measured.
	const original = await context.renderAsync();
	const scale = Math.min(1, getLongEdgeLimit(original, MAX_PHOTO_EDGE) / Math.max(original.width, original.height));
	const resized = await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync();
	const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
	for (const sharedObject of [original, resized, context]) sharedObject.release();
	new File(photo.uri).delete();
	const fileName = `${photo.fileName.replace(/\.[^.]*$/, "")}.jpg`;
	return { ...photo, uri, width, height, fileName, mime: "image/jpeg", bytes: new File(uri).size };
}

async function pickDocuments(): Promise<PickedFile[]> {
	const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
	return (assets ?? []).map(({ uri, name, mimeType = "application/octet-stream" }) => ({
		...NO_MEASUREMENTS,
		kind: "file",
		uri,
		bytes: new File(uri).size,
		fileName: name,
		mime: mimeType,
	}));
}

export const nativeMediaPickerService: MediaPickerService = {
	getPermission: async () => (await ImagePicker.getCameraPermissionsAsync()).status,
	requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).status,
	async pickFiles(source) {
		// The menu that asked for the picker is about to close.
		await delay(MODAL_DISMISSAL_MS);
		if (source === "documents") return pickDocuments();
		const { assets } = await PICKER_LAUNCHERS[source]();
		const files: PickedFile[] = [];
		// One at a time, so that only one decoded photo is in memory.
		for (const file of (assets ?? []).map(describeAsset)) {
			const needsConversion = file.kind === "image" && !UNCONVERTED_MIMES.includes(file.mime);
			// The server converts, or refuses with a reason, a photo that the phone cannot decode.
			files.push(needsConversion ? await convertPhoto(file).catch(() => file) : file);
		}
		return files;
	},
};
