import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useAssistantGate } from "@/hooks/useAssistantGate";
import { AssistantGateSheet } from "./assistant-gate-sheet";

interface AssistantAccessPromptProps {
	onResult(isAllowed: boolean): void;
}

/** Checks consent and quota when it mounts, and shows a sheet only if one of them is missing. */
export function AssistantAccessPrompt({ onResult }: AssistantAccessPromptProps): ReactNode {
	const gate = useAssistantGate();
	const requestAccess = useEffectEvent(() => gate.requestAccess().then(onResult));
	useEffect(() => void requestAccess(), []);
	return <AssistantGateSheet gate={gate} />;
}
