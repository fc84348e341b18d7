import type { Conversation } from "@tern/protocol/conversations";
import { DEFAULT_NOTIFICATION_SETTINGS, type NotificationSettings } from "@tern/protocol/push";
import type { Presence, User, UserProfile } from "@tern/protocol/users";
import { createStore } from "tinybase/store";
import type { SkinTone } from "@/src/utils/skin-tones";
import { type AppLockStores, createAppLockStores } from "./app-lock-stores";
import { type AssistantStores, openAssistantStores } from "./assistant-stores";
import { type CallStores, createCallStores } from "./call-stores";
import { createMediaRoomStores, type MediaRoomStores } from "./media-room-stores";
import { type MediaStores, openMediaStores } from "./media-stores";
import { createMemoryValue } from "./memory-value";
import { type MessageCache, openMessageCache } from "./message-cache";
import type { Persister } from "./persister";
import { openPlannerStores, type PlannerStores } from "./planner-stores";
import { createRecordTable, createRecordValue, type RecordTable, type RecordValue } from "./records";
import type {
	Appearance,
	CancelledSend,
	ConnectionStatus,
	OutboxItem,
	PendingChange,
	PendingMembershipUpdate,
	PendingRead,
	SessionEndReason,
} from "./schema";

export interface ClientStores {
	persister: Persister;

	currentUser: RecordValue<User>;
	notificationSettings: RecordValue<NotificationSettings>;
	hasPromptedForNotifications: RecordValue<boolean>;
	/** The server's clock minus the device's, as last measured. */
	clockOffsetMs: RecordValue<number>;
	appearance: RecordValue<Appearance>;
	appLock: AppLockStores;
	assistant: AssistantStores;
	/** Newest first. */
	recentEmojiCodes: RecordValue<string[]>;
	skinTone: RecordValue<SkinTone>;
	isContactsPromptPending: RecordValue<boolean>;

	conversations: RecordTable<Conversation>;
	hasLoadedChatList: RecordValue<boolean>;
	pendingReads: RecordTable<PendingRead>;
	pendingMembershipUpdates: RecordTable<PendingMembershipUpdate>;
	profiles: RecordTable<UserProfile | "deleted">;
	messageCache: MessageCache;
	media: MediaStores;

	outbox: RecordTable<OutboxItem>;
	pendingChanges: RecordTable<PendingChange>;
	cancelledSends: RecordTable<CancelledSend>;
	/** Unsent text by conversation id. */
	drafts: RecordTable<string>;
	saveOutbox(): Promise<void>;

	calls: CallStores;
	mediaRoom: MediaRoomStores;
	/** Set while the media room is a meeting's. */
	joinedMeetingId: RecordValue<string | null>;
	planner: PlannerStores;

	connectionStatus: RecordValue<ConnectionStatus>;
	/** Why the latest catch-up failed. Null after a success. */
	catchUpError: RecordValue<unknown>;
	sessionEndReason: RecordValue<SessionEndReason | null>;
	presences: RecordTable<Presence>;
	/** The profiles in use since launch. */
	profileRequests: RecordTable<{ userId: string; isPending: boolean }>;
	/** User ids by conversation id. */
	typingUserIds: RecordTable<string[]>;
}

/** `signedInUser` is given at sign-in. Without it, returns undefined unless an account is stored. */
export async function openClientStores(persister: Persister, signedInUser?: User): Promise<ClientStores | undefined> {
	const [account, chatList, outbox] = await Promise.all([
		persister.openStore("account"),
		persister.openStore("chat-list"),
		persister.openStore("outbox"),
	]);
	const user = signedInUser ?? createRecordValue<User | null>(account.store, "user", null).get();
	if (!user) return undefined;
	const currentUser = createRecordValue(account.store, "user", user);
	currentUser.set(user);
	const memoryStore = createStore();

	return {
		persister,

		currentUser,
		notificationSettings: createRecordValue(account.store, "notificationSettings", DEFAULT_NOTIFICATION_SETTINGS),
		hasPromptedForNotifications: createRecordValue(account.store, "hasPromptedForNotifications", false),
		clockOffsetMs: createRecordValue(account.store, "clockOffsetMs", 0),
		appearance: createRecordValue<Appearance>(account.store, "appearance", "system"),
		appLock: createAppLockStores(account.store),
		assistant: await openAssistantStores(persister, account.store, memoryStore),
		recentEmojiCodes: createRecordValue<string[]>(account.store, "recentEmojiCodes", []),
		skinTone: createRecordValue<SkinTone>(account.store, "skinTone", "default"),
		isContactsPromptPending: createRecordValue(account.store, "isContactsPromptPending", false),

		conversations: createRecordTable(chatList.store, "conversations"),
		hasLoadedChatList: createRecordValue(chatList.store, "hasLoaded", false),
		pendingReads: createRecordTable(chatList.store, "pendingReads"),
		pendingMembershipUpdates: createRecordTable(chatList.store, "pendingMembershipUpdates"),
		profiles: createRecordTable(chatList.store, "profiles"),
		messageCache: await openMessageCache(persister, createRecordTable(chatList.store, "shardIndex")),
		media: await openMediaStores(persister, outbox.store),

		outbox: createRecordTable(outbox.store, "items"),
		pendingChanges: createRecordTable(outbox.store, "pendingChanges"),
		cancelledSends: createRecordTable(outbox.store, "cancelledSends"),
		drafts: createRecordTable(outbox.store, "drafts"),
		saveOutbox: outbox.save,

		calls: createCallStores(account.store),
		mediaRoom: createMediaRoomStores(),
		joinedMeetingId: createMemoryValue<string | null>(null),
		planner: await openPlannerStores(persister),

		connectionStatus: createRecordValue<ConnectionStatus>(memoryStore, "connectionStatus", "connecting"),
		catchUpError: createMemoryValue<unknown>(null),
		sessionEndReason: createRecordValue<SessionEndReason | null>(memoryStore, "sessionEndReason", null),
		presences: createRecordTable(memoryStore, "presences"),
		profileRequests: createRecordTable(memoryStore, "profileRequests"),
		typingUserIds: createRecordTable(memoryStore, "typingUserIds"),
	};
}
