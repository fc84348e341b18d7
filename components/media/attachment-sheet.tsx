import { hasErrorCode } from "@tern/protocol/errors";
import { MAX_MESSAGE_LENGTH } from "@tern/protocol/limits";
import { hasVisibleCharacter } from "@tern/protocol/text";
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
import { type AttachmentSelection, discardAttachments, sendAttachment } from "@/src/actions/attachments";
import type { PickedFile } from "@/src/services/media-picker/types";
import { getErrorText } from "@/src/utils/error-text";
import { playHaptic } from "@/src/utils/haptics";
import { SPACING } from "@/theme/metrics";
import { AttachmentPreviews } from "./attachment-previews";

interface AttachmentSheetProps {
	conversationId: string;
	selection: AttachmentSelection;
	consumeReplyToId(): string | undefined;
	onClose(): void;
}

/** Reviews picked files before they are sent. Each becomes a message, and the first carries the caption. */
export function AttachmentSheet({
	conversationId,
	selection,
	consumeReplyToId,
	onClose,
}: AttachmentSheetProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [files, setFiles] = useState(selection.files);
	const [caption, setCaption] = useState("");
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const excessLength = caption.trim().length - MAX_MESSAGE_LENGTH;
	const errorTexts = [
		...selection.refusals.map(({ fileName, error }) =>
			t("media.attach.refused", { fileName, reason: getErrorText(error) }),
		),
		...(excessLength > 0 ? [t("chat.tooLong", { count: excessLength, maxLength: MAX_MESSAGE_LENGTH })] : []),
	];

	const send = useAction(async () => {
		playHaptic("light");
		for (const [index, file] of files.entries()) {
			// After a failure, the sheet holds only what is still unsent.
			setFiles(files.slice(index));
			await sendAttachment(client, file, {
				conversationId,
				...(index === 0 && { body: caption, replyToId: consumeReplyToId() }),
			});
			setCaption("");
		}
		onClose();
	});

	function discardSelection(): void {
		discardAttachments(client, files);
		onClose();
	}

	function handleClose(): void {
		if (send.isPending) return;
		if (hasVisibleCharacter(caption)) setIsConfirmingDiscard(true);
		else discardSelection();
	}

	function handleRemove(file: PickedFile): void {
		discardAttachments(client, [file]);
		setFiles(files.filter((other) => other !== file));
	}

	return (
		<Sheet title={t("media.attach.title", { count: files.length })} onClose={handleClose}>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
				{errorTexts.length > 0 && (
					<Banner variant="danger" icon={CircleAlert} style={styles.inset}>
						{errorTexts.join("\n")}
					</Banner>
				)}
				{selection.refusals.some(({ error }) => hasErrorCode(error, "file_too_large")) && (
					<UpgradeButton
						limit="maxFileBytes"
						style={styles.inset}
						onPaywallClose={files.length === 0 ? onClose : undefined}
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
				<Button label={t("media.close")} variant="secondary" onPress={onClose} style={styles.inset} />
			)}
			{isConfirmingDiscard && (
				<ConfirmDialog
					title={t("media.attach.discardTitle")}
					message={t("media.attach.discardMessage")}
					confirmLabel={t("media.attach.discard")}
					isDestructive
					onConfirm={discardSelection}
					onClose={() => setIsConfirmingDiscard(false)}
				/>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg, paddingBottom: SPACING.lg },
	inset: { marginHorizontal: SPACING.xl },
	controls: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
});
