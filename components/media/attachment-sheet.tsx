import { hasErrorCode } from "@tern/protocol/errors";
import { MAX_MESSAGE_LENGTH } from "@tern/protocol/limits";
import { hasVisibleCharacter } from "@tern/protocol/text";
import { without } from "es-toolkit/array/without";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { UpgradeButton } from "@/components/billing/upgrade-button";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ComposerInput } from "@/components/ui/composer-input";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { discardAttachments, partitionAttachments, sendAttachment } from "@/src/actions/attachments";
import type { PickedFile } from "@/src/services/media-picker/types";
import { getErrorText } from "@/src/utils/error-text";
import { playHaptic } from "@/src/utils/haptics";
import { showToast } from "@/src/utils/toast";
import { SPACING } from "@/theme/metrics";
import { AttachmentPreviews } from "./attachment-previews";
import { usePermissionGate } from "./permission-gate";

interface AttachmentSheetProps {
	conversationId: string;
	initialFiles: PickedFile[];
	/** Whether the files exist nowhere else. */
	isFromCamera: boolean;
	consumeReplyToId(): string | undefined;
	onClose(): void;
}

/** Reviews picked files before they are sent. Each becomes a message, and the first carries the caption. */
export function AttachmentSheet({
	conversationId,
	initialFiles,
	isFromCamera,
	consumeReplyToId,
	onClose,
}: AttachmentSheetProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { requestPermissions, permissionDialog } = usePermissionGate();
	const [pickedFiles, setPickedFiles] = useState(initialFiles);
	// An upgrade from this sheet makes a refused file sendable.
	const { files, refusals } = partitionAttachments(pickedFiles, useCurrentUser().plan);
	const [caption, setCaption] = useState("");
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const isTooLarge = refusals.some(({ error }) => hasErrorCode(error, "file_too_large"));
	// The paywall must stay mounted after the purchase, to confirm it.
	const [offersUpgrade] = useState(isTooLarge);
	const excessLength = caption.trim().length - MAX_MESSAGE_LENGTH;
	const errorTexts = [
		...refusals.map(({ file, error }) =>
			t("media.attach.refused", { fileName: file.fileName, reason: getErrorText(error) }),
		),
		...(excessLength > 0 ? [t("chat.tooLong", { count: excessLength, maxLength: MAX_MESSAGE_LENGTH })] : []),
	];

	function discardSelection(): void {
		discardAttachments(client, pickedFiles);
		onClose();
	}

	const send = useAction(async () => {
		playHaptic("light");
		for (const [index, file] of files.entries()) {
			// After a failure, the sheet holds only what is still unsent.
			setPickedFiles(without(pickedFiles, ...files.slice(0, index)));
			await sendAttachment(client, file, {
				conversationId,
				...(index === 0 && { body: caption, replyToId: consumeReplyToId() }),
			});
			setCaption("");
		}
		discardAttachments(client, without(pickedFiles, ...files));
		onClose();
	});

	const save = useAction(async () => {
		if (!(await requestPermissions("photos"))) return;
		for (const { uri } of pickedFiles) await client.services.photoLibrary.saveFile(uri);
		discardSelection();
		showToast(t("media.saved"));
	});

	function handleClose(): void {
		if (send.isPending || save.isPending) return;
		if (isFromCamera || hasVisibleCharacter(caption)) setIsConfirmingDiscard(true);
		else discardSelection();
	}

	function handleRemove(file: PickedFile): void {
		discardAttachments(client, [file]);
		setPickedFiles(without(pickedFiles, file));
	}

	return (
		<Sheet title={t("media.attach.title", { count: files.length })} onClose={handleClose}>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
				{errorTexts.length > 0 && (
					<Banner variant="danger" icon={CircleAlert} style={styles.inset}>
						{errorTexts.join("\n")}
					</Banner>
				)}
				{offersUpgrade && <UpgradeButton limit="maxFileBytes" style={styles.inset} />}
				{isTooLarge && isFromCamera && (
					<Button
						label={t("media.saveToPhotos")}
						variant="secondary"
						isBusy={save.isPending}
						onPress={save.run}
						style={styles.inset}
					/>
				)}
				{files.length > 0 && (
					<AttachmentPreviews files={files} onRemove={files.length > 1 ? handleRemove : handleClose} />
				)}
			</ScrollView>
			{files.length > 0 ? (
				<View style={[styles.inset, styles.controls]}>
					<ComposerInput label={t("media.attach.caption")} value={caption} onChangeText={setCaption} />
					<IconButton
						icon={ArrowUp}
						label={t("media.attach.send")}
						variant="primary"
						disabled={excessLength > 0}
						onPress={send.run}
					/>
				</View>
			) : (
				<Button label={t("media.close")} variant="secondary" onPress={handleClose} style={styles.inset} />
			)}
			{isConfirmingDiscard && (
				<ConfirmDialog
					title={t("media.attach.discardTitle")}
					message={t(isFromCamera ? "media.attach.discardCaptureMessage" : "media.attach.discardMessage")}
					confirmLabel={t("media.attach.discard")}
					isDestructive
					onConfirm={discardSelection}
					onClose={() => setIsConfirmingDiscard(false)}
				/>
			)}
			{permissionDialog}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg, paddingBottom: SPACING.lg },
	inset: { marginHorizontal: SPACING.xl },
	controls: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
});
