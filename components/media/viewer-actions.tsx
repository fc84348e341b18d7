import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useTransferredBytes } from "@/hooks/useMediaFile";
import { saveAttachmentToPhotos, shareAttachment } from "@/src/actions/attachments";
import { getMessageSource, type MediaMessage } from "@/src/utils/media-sources";
import { showToast } from "@/src/utils/toast";
import { usePermissionGate } from "./permission-gate";
import { TransferButton } from "./transfer-button";

interface ViewerActionsProps {
	message: MediaMessage;
}

/** Save and share, or the progress of the download that they need. */
export function ViewerActions({ message }: ViewerActionsProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { requestPermissions, permissionDialog } = usePermissionGate();
	const isDownloading = useTransferredBytes(getMessageSource(message, "original")) !== undefined;
	const share = useAction(() => shareAttachment(client, message));
	const save = useAction(async () => {
		if (!(await requestPermissions("photos"))) return;
		if (await saveAttachmentToPhotos(client, message)) showToast(t("media.saved"));
	});

	if (isDownloading) return <TransferButton message={message} />;
	return (
		<>
			<IconButton icon={Download} label={t("media.saveToPhotos")} onPress={save.run} />
			<IconButton icon={Share} label={t("media.share")} onPress={share.run} />
			{permissionDialog}
		</>
	);
}
