import type { Conversation } from "@tern/protocol/conversations";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { PressableScale } from "@/components/ui/pressable-scale";
import { SIZE } from "@/theme/metrics";
import { AskJunoSheet } from "./ask-juno-sheet";
import { JunoAvatar } from "./juno-avatar";

interface AskJunoButtonProps {
	conversation: Conversation;
}

export function AskJunoButton({ conversation }: AskJunoButtonProps): ReactNode {
	const { t } = useTranslation();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function openSheet(): void {
		Keyboard.dismiss();
		setIsSheetOpen(true);
	}

	return (
		<>
			<PressableScale aria-label={t("assistant.ask.title")} onPress={openSheet} style={styles.button}>
				<JunoAvatar size={32} />
			</PressableScale>
			{isSheetOpen && <AskJunoSheet conversation={conversation} onClose={() => setIsSheetOpen(false)} />}
		</>
	);
}

const styles = StyleSheet.create({
	button: { width: SIZE.touchTarget, height: SIZE.touchTarget, alignItems: "center", justifyContent: "center" },
});
