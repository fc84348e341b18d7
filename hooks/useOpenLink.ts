import * as Linking from "expo-linking";
import { router } from "expo-router";
import { useClient } from "@/contexts/session-context";
import { parseInviteUrl } from "@/src/actions/groups";
import { showErrorToast } from "@/src/utils/toast";

/** Returns a function that opens this server's invite links in the app, and any other link outside it. */
export function useOpenLink(): (url: string) => void {
	const client = useClient();
	return (url) => {
		const inviteCode = parseInviteUrl(client, url);
		if (inviteCode) router.push(`/join/${inviteCode}`);
		else Linking.openURL(url).catch(showErrorToast);
	};
}
