import { isAbsolute } from "node:path";
import { z } from "zod";

export const MEETING_VARIABLES = {
	RECORDING_DIRECTORY: z.string().refine(isAbsolute, "expected an absolute path").optional(),
	TRANSCRIPTION_BASE_URL: z
		.url({ protocol: /^https?$/ })
		.overwrite((url) => url.replace(/\/+$/, ""))
		.optional(),
	TRANSCRIPTION_MODEL: z.string().optional(),
	TRANSCRIPTION_API_KEY: z.string().optional(),
};
