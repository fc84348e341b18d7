import type { Permission } from "../permission";

/** The permission only allows adding. */
export interface PhotoLibraryService extends Permission {
	saveFile(uri: string): Promise<void>;
}
