import { MAX_QUESTION_LENGTH } from "@tern/protocol/assistant";
import { hasVisibleCharacter } from "@tern/protocol/text";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import AudioLines from "lucide-react-native/icons/audio-lines";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import Square from "lucide-react-native/icons/square";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ComposerInput } from "@/components/ui/composer-input";
import { IconButton } from "@/components/ui/icon-button";
import { useServices } from "@/contexts/services-context";
import { useAction } from "@/hooks/useAction";
import { useDictation } from "@/hooks/useDictation";
import { playHaptic } from "@/src/utils/haptics";
import { SPACING } from "@/theme/metrics";

interface AssistantComposerProps {
	label: string;
	text: string;
	inputRef?: Ref<TextInput>;
	onChangeText(text: string): void;
	/** Resolves to whether the question was accepted. Until then, the text stays. */
	onSend(question: string): Promise<boolean>;
	/** Set while a reply is in progress. */
	onStop?(): void;
}

/** A spoken question is sent when the user pauses. Stopping the microphone keeps the transcript for editing. */
export function AssistantComposer({
	label,
	text,
	inputRef,
	onChangeText,
	onSend,
	onStop,
}: AssistantComposerProps): ReactNode {
	const { t } = useTranslation();
	const { system } = useServices();
	const { status, startDictation, stopDictation } = useDictation(onChangeText);
	const excessLength = text.trim().length - MAX_QUESTION_LENGTH;
	const submission = useAction(async (question: string) => {
		playHaptic("light");
		if (await onSend(question.trim())) onChangeText("");
	});

	function handleChangeText(newText: string): void {
		stopDictation();
		if (!submission.isPending) onChangeText(newText);
	}

	async function dictateQuestion(): Promise<void> {
		const transcript = await startDictation();
		if (hasVisibleCharacter(transcript)) await submission.run(transcript);
	}

	function renderButton(): ReactNode {
		if (status === "listening") {
			return (
				<IconButton icon={AudioLines} label={t("assistant.voice.stop")} variant="danger" onPress={stopDictation} />
			);
		}
		if (onStop) return <IconButton icon={Square} label={t("assistant.stop")} variant="primary" onPress={onStop} />;
		if (!hasVisibleCharacter(text)) {
			return <IconButton icon={Mic} label={t("assistant.voice.start")} variant="primary" onPress={dictateQuestion} />;
		}
		return (
			<IconButton
				icon={ArrowUp}
				label={t("chat.send")}
				variant="primary"
				disabled={excessLength > 0 || submission.isPending}
				onPress={() => submission.run(text)}
			/>
		);
	}

	return (
		<View style={styles.composer}>
			{(status === "denied" || status === "failed") && (
				<Banner variant="warning" icon={MicOff}>
					{t(`assistant.voice.${status}`)}
				</Banner>
			)}
			{status === "denied" && (
				<Button label={t("common.openSettings")} variant="link" size="small" onPress={system.openSettings} />
			)}
			{excessLength > 0 && (
				<Banner variant="danger" icon={CircleAlert}>
					{t("chat.tooLong", { count: excessLength, maxLength: MAX_QUESTION_LENGTH })}
				</Banner>
			)}
			<View style={styles.controls}>
				<ComposerInput
					ref={inputRef}
					label={label}
					placeholder={status === "listening" ? t("assistant.voice.listening") : label}
					value={text}
					onChangeText={handleChangeText}
				/>
				{renderButton()}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	composer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
	controls: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
});
