import { compact } from "es-toolkit/array/compact";
import { uniq } from "es-toolkit/array/uniq";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import { openConversationByUsername } from "@/src/actions/conversations";
import type { AppClient } from "@/src/client";
import { splitLinks } from "@/src/utils/links";
import { splitMentions } from "@/src/utils/mentions";
import { showErrorToast } from "@/src/utils/toast";
import { useCurrentUser } from "./useCurrentUser";

interface MentionAction {
	name: string;
	label: string;
	run(): void;
}

/** Opens the direct chat with a mentioned user. */
export function openMention(client: AppClient, username: string): void {
	openConversationByUsername(client, username).then((id) => router.navigate(`/chat/${id}`), showErrorToast);
}

/** One screen-reader action for each other user whom `text` mentions. */
export function useMentionActions(text: string): MentionAction[] {
	const { t } = useTranslation();
	const client = useClient();
	const ownUsername = useCurrentUser().username;
	const segments = splitLinks(text).flatMap((segment) => (segment.url ? [] : splitMentions(segment.text)));
	return uniq(compact(segments.map(({ username }) => username)))
		.filter((username) => username !== ownUsername)
		.map((username) => ({
			name: `@${username}`,
			label: t("groups.openMention", { username }),
			run: () => openMention(client, username),
		}));
}
