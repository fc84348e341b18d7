import type { ErrorCode } from "@tern/protocol/errors";
import { legal } from "@tern/protocol/legal/en";
import assistant from "./assistant.json";
import auth from "./auth.json";
import billing from "./billing.json";
import calls from "./calls.json";
import chat from "./chat.json";
import chatList from "./chat-list.json";
import common from "./common.json";
import contacts from "./contacts.json";
import dateTime from "./date-time.json";
import emoji from "./emoji.json";
import errors from "./errors.json";
import groups from "./groups.json";
import media from "./media.json";
import mediaRoom from "./media-room.json";
import meetings from "./meetings.json";
import notifications from "./notifications.json";
import people from "./people.json";
import planner from "./planner.json";
import planning from "./planning.json";
import safety from "./safety.json";
import search from "./search.json";
import settings from "./settings.json";
import systemMessages from "./system-messages.json";
import teams from "./teams.json";

export const en = {
	assistant,
	auth,
	billing,
	calls,
	chat,
	chatList,
	common,
	contacts,
	dateTime,
	emoji,
	errors: errors satisfies Record<ErrorCode, string>,
	groups,
	legal,
	mediaRoom,
	media,
	meetings,
	notifications,
	people,
	safety,
	search,
	planner,
	planning,
	settings,
	systemMessages,
	teams,
};
