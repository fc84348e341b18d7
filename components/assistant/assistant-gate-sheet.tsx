import type { ReactNode } from "react";
import { UpgradeSheet } from "@/components/billing/upgrade-sheet";
import type { AssistantGate } from "@/hooks/useAssistantGate";
import { ConsentSheet } from "./consent-sheet";

interface AssistantGateSheetProps {
	gate: AssistantGate;
}

/** From another sheet, render this among that sheet's children: iOS presents only nested modals together. */
export function AssistantGateSheet({ gate: { prompt } }: AssistantGateSheetProps): ReactNode {
	if (!prompt) return null;
	return prompt.type === "consent" ? (
		<ConsentSheet onClose={prompt.onClose} />
	) : (
		<UpgradeSheet limit="dailyAssistantReplies" onClose={prompt.onClose} />
	);
}
