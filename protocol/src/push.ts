import { z } from "zod";

/** Each has a switch in Settings and an Android channel. The first three are conversation types. */
export const NOTIFICATION_CATEGORIES = ["direct", "group", "channel", "call", "meeting", "task"] as const;

export interface PushToken {
	/** An iPhone has a second, `voip` token for incoming calls. */
	kind: "apns" | "voip" | "fcm";
	token: string;
}

export const pushTokenSchema = z.discriminatedUnion("kind", [
	z.object({
		kind: z.enum(["apns", "voip"]),
		token: z
			.string()
			.toLowerCase()
			.regex(/^[0-9a-f]{32,400}$/, "is not 32 to 400 hexadecimal digits"),
	}),
	z.object({ kind: z.literal("fcm"), token: z.string().regex(/^[\w:.-]{16,1024}$/, "is not an FCM token") }),
]);

export const notificationSettingsSchema = z.object({
	mutedCategories: z.array(z.enum(NOTIFICATION_CATEGORIES)).max(NOTIFICATION_CATEGORIES.length),
	showPreviews: z.boolean(),
	showBadge: z.boolean(),
});

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
	mutedCategories: [],
	showPreviews: true,
	showBadge: true,
};

/** What the app can read from a visible notification. It holds ids only, never user content. */
export const notificationDataSchema = z.object({
	/** The screen that a tap opens, such as `/chat/<id>`. */
	route: z.string().regex(/^\/(?!\/)/),
	/** At most 64 bytes. A notification replaces an earlier one with the same tag. */
	tag: z.string(),
	conversationId: z.string().optional(),
	sequence: z.number().optional(),
});

export type NotificationData = z.infer<typeof notificationDataSchema>;

/** The payload of a push that shows nothing. Each listener parses the types that it handles. */
export interface PushData {
	type: string;
	[field: string]: unknown;
}

export const dismissalSchema = z.object({ type: z.literal("dismiss"), tag: z.string() });
