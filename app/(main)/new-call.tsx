import { CALL_KINDS, type CallKind } from "@tern/protocol/calls";
import type { UserProfile } from "@tern/protocol/users";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CALL_ICONS } from "@/components/call/call-buttons";
import { ConnectionBanner } from "@/components/connection-banner";
import { PeoplePicker } from "@/components/contacts/people-picker";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { callUser } from "@/src/actions/calls";
import { getDisplayName } from "@/src/utils/names";

export default function NewCallRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const call = useAction((userId: string, kind: CallKind) => {
		router.dismissTo("/calls");
		return callUser(client, userId, kind);
	});

	function renderButtons(user: UserProfile): ReactNode {
		return CALL_KINDS.map((kind) => (
			<IconButton
				key={kind}
				icon={CALL_ICONS[kind]}
				label={t(`calls.callName.${kind}`, { name: getDisplayName(user) })}
				onPress={() => call.run(user.id, kind)}
			/>
		));
	}

	return (
		<Screen>
			<ScreenHeader title={t("calls.newCall")} />
			<ConnectionBanner />
			<PeoplePicker getRowProps={(user) => ({ trailing: renderButtons(user) })} />
		</Screen>
	);
}
