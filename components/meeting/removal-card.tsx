import CalendarX from "lucide-react-native/icons/calendar-x";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ListRow } from "@/components/ui/list-row";

const ICONS = { cancel: CalendarX, delete: Trash };

interface RemovalCardProps {
	kind: keyof typeof ICONS;
	onConfirm(): Promise<void>;
}

/** Cancels or deletes a meeting, after asking. */
export function RemovalCard({ kind, onConfirm }: RemovalCardProps): ReactNode {
	const { t } = useTranslation();
	const [isConfirming, setIsConfirming] = useState(false);
	return (
		<Card>
			<ListRow
				title={t(`meetings.${kind}.action`)}
				icon={ICONS[kind]}
				color="danger"
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmDialog
					title={t(`meetings.${kind}.title`)}
					message={t(`meetings.${kind}.message`)}
					confirmLabel={t(`meetings.${kind}.confirm`)}
					isDestructive
					onConfirm={onConfirm}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</Card>
	);
}
