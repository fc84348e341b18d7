import type { CallEvent } from "./calls";

/**
 * What a system message reports. Its actor is the message's `senderId`, and other users go in `userIds`.
 * An event holds no names, so each device shows current ones and a deleted account leaves none behind.
 */
export type SystemEvent =
	| CallEvent
	| { type: "group_created" }
	| { type: "channel_created" }
	| { type: "title_changed"; title: string }
	| { type: "description_changed" }
	| { type: "timer_changed"; disappearSeconds: number | null }
	| { type: "members_added"; userIds: string[] }
	| { type: "member_removed"; userIds: [string] }
	| { type: "member_joined" }
	| { type: "member_left" }
	| { type: "meeting_scheduled"; meetingId: string }
	| { type: "owner_changed"; userIds: [string] };
