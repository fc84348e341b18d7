import type { Message } from "@tern/protocol/messages";
import type { SystemEvent } from "@tern/protocol/system-events";
import { t } from "i18next";
import { describeCallEvent } from "./calls";
import { formatTimer } from "./conversation-text";

/** Surrounds names in a translated sentence. User text cannot contain it. */
const NAME_DELIMITER = "\0";

export interface SystemTextSegment {
	text: string;
	isName: boolean;
}

interface EventNames {
	actor: string;
	/** The names for the first two of the event's `userIds`. */
	firstUser: string;
	secondUser: string;
}

/** The i18next context, for languages whose verb changes when the viewer is its subject or object. */
type ViewerContext = "byViewer" | "toViewer";

export function getEventUserIds({ systemEvent }: Message): string[] {
	return systemEvent && "userIds" in systemEvent ? systemEvent.userIds : [];
}

export function getViewerContext(message: Message, viewerId: string): ViewerContext | undefined {
	if (message.senderId === viewerId) return "byViewer";
	const namedUserIds = getEventUserIds(message).slice(0, 2);
	return namedUserIds.includes(viewerId) ? "toViewer" : undefined;
}

function delimitName(name: string): string {
	return NAME_DELIMITER + name + NAME_DELIMITER;
}

function formatUserList(userCount: number, names: EventNames): string {
	const first = delimitName(names.firstUser);
	const second = delimitName(names.secondUser);
	if (userCount === 1) return first;
	if (userCount === 2) return t("systemMessages.twoUsers", { first, second });
	return t("systemMessages.manyUsers", { first, second, count: userCount - 2 });
}

function translateEvent(event: SystemEvent, names: EventNames, context?: ViewerContext): string {
	const actor = delimitName(names.actor);
	switch (event.type) {
		case "group_created":
		case "channel_created":
		case "description_changed":
		case "member_joined":
		case "member_left":
		case "meeting_scheduled":
			return t(`systemMessages.${event.type}`, { context, actor });
		case "members_added":
		case "member_removed":
		case "owner_changed":
			return t(`systemMessages.${event.type}`, { context, actor, users: formatUserList(event.userIds.length, names) });
		case "call":
			return describeCallEvent(event, actor, context);
		case "title_changed":
			return t("systemMessages.title_changed", { context, actor, title: delimitName(event.title) });
		case "timer_changed":
			return event.disappearSeconds
				? t("systemMessages.timer_changed", { context, actor, duration: formatTimer(event.disappearSeconds) })
				: t("systemMessages.timerOff", { context, actor });
	}
}

export function buildSystemText(event: SystemEvent, names: EventNames, context?: ViewerContext): SystemTextSegment[] {
	return translateEvent(event, names, context)
		.split(NAME_DELIMITER)
		.map((text, index) => ({ text, isName: index % 2 === 1 }));
}
