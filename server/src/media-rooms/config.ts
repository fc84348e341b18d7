import { z } from "zod";

function createUrlListSchema(pattern: RegExp, example: string): z.ZodType<string[], string> {
	return z
		.string()
		.transform((list) => list.split(",").map((url) => url.trim()))
		.pipe(z.array(z.string().regex(pattern, `expected a comma-separated list such as ${example}`)));
}

export const MEDIA_ROOM_VARIABLES = {
	JANUS_URLS: createUrlListSchema(/^wss?:\/\/\S+$/, "ws://10.0.0.5:8188").optional(),
	JANUS_API_SECRET: z.string().optional(),
	TURN_URLS: createUrlListSchema(/^turns?:\S+$/, "turn:turn.example.com:3478").optional(),
	TURN_SECRET: z.string().optional(),
};
