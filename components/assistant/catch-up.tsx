import type { Conversation } from "@tern/protocol/conversations";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { OverlayModal } from "@/components/ui/overlay";
import { createStylesHook } from "@/theme/theme-context";
import { AskJunoSheet } from "./ask-juno-sheet";
import { AssistantAccessPrompt } from "./assistant-access-prompt";

interface CatchUpButtonProps {
	onPress(): void;
}

export function CatchUpButton({ onPress }: CatchUpButtonProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Button
			label={t("planning.catchUp.label")}
			icon={Sparkles}
			variant="link"
			size="small"
			onPress={onPress}
			style={styles.button}
		/>
	);
}

interface CatchUpSheetProps {
	conversation: Conversation;
	firstUnreadSequence: number;
	onClose(): void;
}

export function CatchUpSheet(props: CatchUpSheetProps): ReactNode {
	const [hasAccess, setHasAccess] = useState(false);
	return (
		<OverlayModal onClose={props.onClose}>
			{hasAccess ? (
				<AskJunoSheet {...props} />
			) : (
				<AssistantAccessPrompt onResult={(isAllowed) => (isAllowed ? setHasAccess(true) : props.onClose())} />
			)}
		</OverlayModal>
	);
}

const useStyles = createStylesHook((colors) => ({
	button: { backgroundColor: colors.accentSubtle },
}));
