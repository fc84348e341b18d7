import { z } from "zod";
import { MEDIA_ROOM_VARIABLES } from "./media-rooms/config";
import { MEETING_VARIABLES } from "./meetings/config";

const httpUrlSchema = z.url({ protocol: /^https?$/ });
/** An environment file holds a key on one line, with `\n` for each line break. */
const pemSchema = z.string().overwrite((pem) => pem.replaceAll("\\n", "\n"));

const configSchema = z.object({
	DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "expected postgres://user:password@host:5432/database"),
	SERVER_SECRET: z.string().min(32),
	HOST: z.string().default("127.0.0.1"),
	PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
	PUBLIC_URL: httpUrlSchema.overwrite((url) => url.replace(/\/+$/, "")).optional(),
	TRUST_PROXY: z.coerce.number().int().nonnegative().default(0),
	RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
	LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
	REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
	METRICS_HOST: z.string().default("127.0.0.1"),
	METRICS_PORT: z.coerce.number().int().min(0).max(65_535).optional(),
	SHUTDOWN_TIMEOUT_MS: z.coerce.number().int().nonnegative().default(20_000),

	APNS_URL: httpUrlSchema.default("https://api.push.apple.com"),
	APNS_TEAM_ID: z.string().optional(),
	APNS_KEY_ID: z.string().optional(),
	APNS_PRIVATE_KEY: pemSchema.optional(),
	APNS_BUNDLE_ID: z.string().optional(),

	FCM_URL: httpUrlSchema.default("https://fcm.googleapis.com"),
	FCM_TOKEN_URL: httpUrlSchema.default("https://oauth2.googleapis.com/token"),
	FCM_PROJECT_ID: z.string().optional(),
	FCM_CLIENT_EMAIL: z.string().optional(),
	FCM_PRIVATE_KEY: pemSchema.optional(),
	MODEL_BASE_URL: httpUrlSchema.optional(),
	MODEL_NAME: z.string().optional(),
	MODEL_API_KEY: z.string().optional(),
	MODEL_CONTEXT_TOKENS: z.coerce.number().int().min(2_048).default(4_096),
	MODEL_SUPPORTS_TOOLS: z.stringbool().default(true),
	MODEL_STALL_TIMEOUT_MS: z.coerce.number().int().positive().default(30_000),

	MEDIA_DIRECTORY: z.string().default(".data/media"),
	S3_ENDPOINT: httpUrlSchema.optional(),
	S3_REGION: z.string().default("us-east-1"),
	S3_BUCKET: z.string().optional(),
	S3_ACCESS_KEY_ID: z.string().optional(),
	S3_SECRET_ACCESS_KEY: z.string().optional(),

	APP_STORE_URL: httpUrlSchema.default("https://api.storekit.apple.com"),
	APP_STORE_SANDBOX_URL: httpUrlSchema.default("https://api.storekit-sandbox.apple.com"),
	APP_STORE_SANDBOX_USER_IDS: z
		.string()
		.transform((list) => list.split(",").map((id) => id.trim()))
		.pipe(z.array(z.union([z.literal("*"), z.uuid().toLowerCase()])))
		.default([]),
	APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
	APP_STORE_BUNDLE_ID: z.string().optional(),
	APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
	APP_STORE_ISSUER_ID: z.string().optional(),
	APP_STORE_KEY_ID: z.string().optional(),
	APP_STORE_PRIVATE_KEY: pemSchema.optional(),
	APP_STORE_ROOT_CERTIFICATE: pemSchema.optional(),

	GOOGLE_PLAY_URL: httpUrlSchema.default("https://androidpublisher.googleapis.com"),
	GOOGLE_PLAY_TOKEN_URL: httpUrlSchema.default("https://oauth2.googleapis.com/token"),
	GOOGLE_PLAY_JWKS_URL: httpUrlSchema.default("https://www.googleapis.com/oauth2/v3/certs"),
	GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
	GOOGLE_PLAY_CLIENT_EMAIL: z.string().optional(),
	GOOGLE_PLAY_PRIVATE_KEY: pemSchema.optional(),

	SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
	SMTP_FROM: z.string().optional(),

	GOOGLE_CALENDAR_CLIENT_ID: z.string().optional(),
	GOOGLE_CALENDAR_CLIENT_SECRET: z.string().optional(),
	GOOGLE_CALENDAR_ORIGIN: httpUrlSchema.optional(),

	OUTLOOK_CALENDAR_CLIENT_ID: z.string().optional(),
	OUTLOOK_CALENDAR_CLIENT_SECRET: z.string().optional(),
	OUTLOOK_CALENDAR_ORIGIN: httpUrlSchema.optional(),
	...MEDIA_ROOM_VARIABLES,
	...MEETING_VARIABLES,

	SMS_GATEWAY_URL: httpUrlSchema.optional(),
	SMS_GATEWAY_TOKEN: z.string().optional(),
});

export type ServerConfig = z.infer<typeof configSchema>;

/** Variables that are set together or not at all. */
const VARIABLE_GROUPS: (keyof ServerConfig)[][] = [
	["APNS_TEAM_ID", "APNS_KEY_ID", "APNS_PRIVATE_KEY", "APNS_BUNDLE_ID"],
	[
		"APP_STORE_BUNDLE_ID",
		"APP_STORE_APP_ID",
		"APP_STORE_ISSUER_ID",
		"APP_STORE_KEY_ID",
		"APP_STORE_PRIVATE_KEY",
		"APP_STORE_ROOT_CERTIFICATE",
	],
	["GOOGLE_PLAY_PACKAGE_NAME", "GOOGLE_PLAY_CLIENT_EMAIL", "GOOGLE_PLAY_PRIVATE_KEY"],
	["FCM_PROJECT_ID", "FCM_CLIENT_EMAIL", "FCM_PRIVATE_KEY"],
	["GOOGLE_CALENDAR_CLIENT_ID", "GOOGLE_CALENDAR_CLIENT_SECRET"],
	["OUTLOOK_CALENDAR_CLIENT_ID", "OUTLOOK_CALENDAR_CLIENT_SECRET"],
	["JANUS_URLS", "JANUS_API_SECRET"],
	["TURN_URLS", "TURN_SECRET"],
	["TRANSCRIPTION_BASE_URL", "TRANSCRIPTION_MODEL"],
	["MODEL_BASE_URL", "MODEL_NAME"],
	["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
	["SMTP_URL", "SMTP_FROM"],
	["SMS_GATEWAY_URL", "SMS_GATEWAY_TOKEN"],
];

/** Parses environment variables. An empty value counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
	const nonEmptyEntries = Object.entries(environment)
		.map(([name, value]) => [name, value?.trim()])
		.filter(([, value]) => value);
	const { data: config, error } = configSchema.safeParse(Object.fromEntries(nonEmptyEntries));
	if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);

	for (const group of VARIABLE_GROUPS) {
		const missingNames = group.filter((name) => config[name] === undefined);
		if (missingNames.length > 0 && missingNames.length < group.length) {
			throw new Error(`Invalid configuration: ${missingNames.join(", ")} missing from the group ${group.join(", ")}`);
		}
	}
	return config;
}
