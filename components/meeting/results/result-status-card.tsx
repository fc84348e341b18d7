import type { SummaryState } from "@tern/protocol/meetings";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import Info from "lucide-react-native/icons/info";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { retryProcessing } from "@/src/actions/meetings";

interface ResultStatusCardProps {
	meetingId: string;
	state: SummaryState | null;
	title: string;
}

/** Stands in for a recording or summary that is not there. */
export function ResultStatusCard({ meetingId, state, title }: ResultStatusCardProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const retry = useAction(() => retryProcessing(client, meetingId));

	if (state === "failed") {
		return (
			<Card>
				<ListRow title={title} icon={CircleAlert} color="danger" />
				<ListRow
					title={t("common.tryAgain")}
					icon={RotateCw}
					color="accent"
					trailing={retry.isPending && <Spinner />}
					onPress={retry.run}
				/>
			</Card>
		);
	}
	return (
		<Card>
			{state === "processing" ? (
				<ListRow title={title} icon={Hourglass} trailing={<Spinner />} />
			) : (
				<ListRow title={title} icon={Info} color="textSecondary" />
			)}
		</Card>
	);
}
