import ArrowUp from "lucide-react-native/icons/arrow-up";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useRecord, useStoreValue } from "@/hooks/useStore";
import { checkAudioAvailable } from "@/src/actions/audio-session";
import {
	cancelVoiceRecording,
	deleteVoiceDraft,
	sendVoiceDraft,
	startVoiceRecording,
	stopVoiceRecording,
} from "@/src/actions/voice-recording";
import { playHaptic } from "@/src/utils/haptics";
import { getQueuedSource } from "@/src/utils/media-sources";
import { showErrorToast, showToast } from "@/src/utils/toast";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { usePermissionGate } from "./permission-gate";
import { type HoldResult, RecordButton } from "./record-button";
import { RecordingStatus } from "./recording-status";
import { VoicePlayer } from "./voice-player";

interface VoiceComposerProps {
	conversationId: string;
	consumeReplyToId(): string | undefined;
	/** Takes the microphone button's place while there is text to send. */
	sendButton: ReactNode;
	/** The text controls, which a recording or a voice draft replaces. */
	children: ReactNode;
}

/** The composer's row of controls, with voice recording. */
export function VoiceComposer({
	conversationId,
	consumeReplyToId,
	sendButton,
	children,
}: VoiceComposerProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const styles = useStyles();
	const { requestPermissions, permissionDialog } = usePermissionGate();
	const isRecording = useStoreValue(client.stores.media.voiceRecording)?.conversationId === conversationId;
	const draft = useRecord(client.stores.media.voiceDrafts, conversationId);
	const [isHeld, setIsHeld] = useState(false);
	/** Resolves to whether the current hold started a recording. */
	const holdStartRef = useRef(Promise.resolve(false));
	const hasVoiceButtons = draft !== undefined || (isRecording && !isHeld);

	const send = useAction(async () => {
		if (!draft && !(await stopVoiceRecording(client))) return showToast(t("media.voice.holdHint"));
		playHaptic("light");
		await sendVoiceDraft(client, conversationId, consumeReplyToId());
	});

	async function startRecording(): Promise<boolean> {
		if (!checkAudioAvailable(client)) return false;
		// The system's prompt ends the hold, so recording starts only with the next one.
		if ((await client.services.voiceRecorder.getPermission()) !== "granted") {
			if (await requestPermissions("microphone")) showToast(t("media.voice.holdHint"));
			return false;
		}
		playHaptic("medium");
		startVoiceRecording(client, conversationId).catch(showErrorToast);
		return true;
	}

	function discardRecording(): void {
		playHaptic("light");
		void cancelVoiceRecording(client);
		deleteVoiceDraft(client, conversationId);
	}

	function handleHoldStart(): void {
		setIsHeld(true);
		holdStartRef.current = startRecording().catch((error) => {
			showErrorToast(error);
			return false;
		});
	}

	async function handleHoldEnd(result: HoldResult): Promise<void> {
		if (await holdStartRef.current) {
			if (result === "released") void send.run();
			else if (result === "cancelled") discardRecording();
			else playHaptic("selection");
		}
		setIsHeld(false);
	}

	return (
		<View style={styles.row}>
			{!draft && !isRecording && children}
			{hasVoiceButtons && <IconButton icon={Trash} label={t("media.voice.discard")} onPress={discardRecording} />}
			{isRecording && <RecordingStatus isHeld={isHeld} />}
			{draft && <VoicePlayer media={draft.media} source={getQueuedSource(draft.media)} style={styles.draft} />}
			{hasVoiceButtons ? (
				<IconButton icon={ArrowUp} label={t("media.voice.send")} variant="primary" onPress={send.run} />
			) : (
				sendButton || <RecordButton isRecording={isRecording} onHoldStart={handleHoldStart} onHoldEnd={handleHoldEnd} />
			)}
			{permissionDialog}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
	draft: {
		flex: 1,
		padding: SPACING.sm,
		paddingRight: SPACING.lg,
		borderRadius: RADIUS.xl,
		backgroundColor: colors.surface,
	},
}));
