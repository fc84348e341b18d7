import type { ErrorCode } from "@tern/protocol/errors";
import auth from "./auth.json";
import chat from "./chat.json";
import chatList from "./chat-list.json";
import common from "./common.json";
import contacts from "./contacts.json";
import dateTime from "./date-time.json";
import errors from "./errors.json";
import legal from "./legal.json";
import notifications from "./notifications.json";
import settings from "./settings.json";

export const en = {
	auth,
	chat,
	chatList,
	common,
	contacts,
	dateTime,
	errors: errors satisfies Record<ErrorCode, string>,
	legal,
	notifications,
	settings,
};
