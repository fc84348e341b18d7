import * as Linking from "expo-linking";
import { router } from "expo-router";
import { useClient } from "@/contexts/session-context";
import { parseInviteUrl } from "@/src/actions/groups";
import { parseMeetingUrl } from "@/src/actions/meetings";
import { showErrorToast } from "@/src/utils/toast";

/** Returns a function that opens this server's invite and meeting links in the app, and any other link outside it. */
export function useOpenLink(): (url: string) => void {
	const client = useClient();
	return (url) => {
		const inviteCode = parseInviteUrl(client, url);
		const meetingCode = parseMeetingUrl(client, url);
		if (inviteCode) router.navigate(`/join/${inviteCode}`);
		else if (meetingCode) router.navigate(`/meet/${meetingCode}`);
		else Linking.openURL(url).catch(showErrorToast);
	};
}
