import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { ExitDialog, type ExitKind, PERSONAL_EXIT_KINDS } from "@/components/groups/exit-dialog";
import { ListRow } from "@/components/ui/list-row";

/** Leave, and delete where the user may. */
export function ExitRows({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const [selectedKind, setSelectedKind] = useState<ExitKind>();
	const kinds: ExitKind[] = [PERSONAL_EXIT_KINDS[conversation.type]];
	if (conversation.role === "owner") kinds.push(conversation.type === "channel" ? "deleteChannel" : "deleteGroup");

	return (
		<>
			{kinds.map((kind) => (
				<ListRow
					key={kind}
					icon={kind.startsWith("leave") ? LogOut : Trash}
					color="danger"
					title={t(`groups.exit.${kind}.label`)}
					onPress={() => setSelectedKind(kind)}
				/>
			))}
			{selectedKind && (
				<ExitDialog
					conversation={conversation}
					kind={selectedKind}
					onExited={() => router.dismissTo("/")}
					onClose={() => setSelectedKind(undefined)}
				/>
			)}
		</>
	);
}
