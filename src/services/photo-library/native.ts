import * as MediaLibrary from "expo-media-library";
import type { PhotoLibraryService } from "./types";

const IS_WRITE_ONLY = true;

export const nativePhotoLibraryService: PhotoLibraryService = {
	getPermission: async () => (await MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, [])).status,
	requestPermission: async () => (await MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, [])).status,
	async saveFile(uri) {
		await MediaLibrary.Asset.create(uri);
	},
};
