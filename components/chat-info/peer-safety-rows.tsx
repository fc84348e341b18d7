import type { UserProfile } from "@tern/protocol/users";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { BlockDialog } from "@/components/reports/block-dialog";
import { ReportSheet } from "@/components/reports/report-sheet";
import { ListRow } from "@/components/ui/list-row";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { setUserBlocked } from "@/src/actions/safety";

interface PeerSafetyRowsProps {
	peer: UserProfile;
	isBlocked: boolean;
}

export function PeerSafetyRows({ peer, isBlocked }: PeerSafetyRowsProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [dialog, setDialog] = useState<"block" | "report">();
	const unblocking = useAction(() => setUserBlocked(client, peer.id, false));
	return (
		<>
			{isBlocked ? (
				<ListRow icon={Ban} title={t("safety.unblock")} onPress={unblocking.run} />
			) : (
				<ListRow icon={Ban} color="danger" title={t("safety.block")} onPress={() => setDialog("block")} />
			)}
			<ListRow icon={Flag} color="danger" title={t("safety.report.label")} onPress={() => setDialog("report")} />
			{dialog === "block" && <BlockDialog user={peer} onClose={() => setDialog(undefined)} />}
			{dialog === "report" && (
				<ReportSheet target={{ targetType: "user", userId: peer.id }} onClose={() => setDialog(undefined)} />
			)}
		</>
	);
}
