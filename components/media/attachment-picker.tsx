import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import Video from "lucide-react-native/icons/video";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { MenuAction } from "@/components/ui/action-sheet";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { checkAudioAvailable } from "@/src/actions/audio-session";
import type { PickedFile, PickerSource } from "@/src/services/media-picker/types";
import { AttachmentSheet } from "./attachment-sheet";
import { type PermissionName, usePermissionGate } from "./permission-gate";

interface AttachmentPicker {
	actions: MenuAction[];
	/** Also true after the picker has closed, while the phone copies and converts the files. */
	isPicking: boolean;
	/** The sheet or dialog that follows an action. */
	overlay: ReactNode;
}

export function useAttachmentPicker(
	conversationId: string,
	consumeReplyToId: () => string | undefined,
): AttachmentPicker {
	const { t } = useTranslation();
	const client = useClient();
	const { requestPermissions, permissionDialog } = usePermissionGate();
	const [selection, setSelection] = useState<{ files: PickedFile[]; isFromCamera: boolean }>();
	const pick = useAction(async (source: PickerSource, ...permissions: PermissionName[]) => {
		if (permissions.includes("microphone") && !checkAudioAvailable(client)) return;
		if (!(await requestPermissions(...permissions))) return;
		const files = await client.services.mediaPicker.pickFiles(source);
		if (files.length > 0) setSelection({ files, isFromCamera: permissions.includes("camera") });
	});

	return {
		actions: [
			{ label: t("media.attach.library"), icon: Images, onPress: () => pick.run("library") },
			{ label: t("media.attach.camera"), icon: Camera, onPress: () => pick.run("cameraPhoto", "camera") },
			{ label: t("media.attach.video"), icon: Video, onPress: () => pick.run("cameraVideo", "camera", "microphone") },
			{ label: t("media.attach.file"), icon: FileText, onPress: () => pick.run("documents") },
		],
		isPicking: pick.isPending,
		overlay: selection ? (
			<AttachmentSheet
				conversationId={conversationId}
				initialFiles={selection.files}
				isFromCamera={selection.isFromCamera}
				consumeReplyToId={consumeReplyToId}
				onClose={() => setSelection(undefined)}
			/>
		) : (
			permissionDialog
		),
	};
}
