import { router } from "expo-router";
import Link from "lucide-react-native/icons/link";
import Megaphone from "lucide-react-native/icons/megaphone";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionBanner } from "@/components/connection-banner";
import { PeoplePicker } from "@/components/contacts/people-picker";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useOpenDirectChat } from "@/hooks/useOpenDirectChat";
import { shareInviteLink } from "@/src/actions/contacts";

export default function NewChatRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const openChat = useOpenDirectChat();
	const invite = useAction(() => shareInviteLink(client));
	return (
		<Screen>
			<ScreenHeader title={t("contacts.newChat")} />
			<ConnectionBanner />
			<PeoplePicker
				header={
					<>
						<ListRow
							icon={Users}
							color="accent"
							title={t("groups.group.new")}
							onPress={() => router.replace("/new-group")}
						/>
						<ListRow
							icon={Megaphone}
							color="accent"
							title={t("groups.channel.new")}
							onPress={() => router.replace("/new-channel")}
						/>
						<ListRow icon={Link} color="accent" title={t("contacts.shareInviteLink")} onPress={invite.run} />
					</>
				}
				getRowProps={(user) => ({ onPress: () => openChat.run(user.id) })}
				onInvite={invite.run}
			/>
		</Screen>
	);
}
