import { useState } from "react";
import { useClient } from "@/contexts/session-context";
import { isQuotaExhausted } from "@/src/actions/assistant-requests";

interface GatePrompt {
	type: "consent" | "upgrade";
	onClose(): void;
}

export interface AssistantGate {
	/** What `AssistantGateSheet` shows. */
	prompt?: GatePrompt;
	/** Asks for consent if it is missing, then checks the quota. Resolves to whether a request may be sent. */
	requestAccess(): Promise<boolean>;
}

export function useAssistantGate(): AssistantGate {
	const client = useClient();
	const [prompt, setPrompt] = useState<GatePrompt>();

	function hasConsent(): boolean {
		return client.stores.currentUser.get().assistantConsent;
	}

	/** Resolves when the prompt closes. */
	async function showPrompt(type: GatePrompt["type"]): Promise<void> {
		await new Promise<void>((resolve) => setPrompt({ type, onClose: resolve }));
		setPrompt(undefined);
	}

	async function requestAccess(): Promise<boolean> {
		if (!hasConsent()) await showPrompt("consent");
		if (!hasConsent()) return false;
		const isExhausted = await isQuotaExhausted(client);
		if (isExhausted) await showPrompt("upgrade");
		return !isExhausted;
	}

	return { prompt, requestAccess };
}
