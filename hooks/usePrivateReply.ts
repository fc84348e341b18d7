import type { ReplyRequest } from "@tern/protocol/assistant";
import type { Proposal } from "@tern/protocol/proposals";
import { useEffect, useState } from "react";
import { useClient } from "@/contexts/session-context";
import { requestReply } from "@/src/actions/assistant-requests";
import { getErrorText } from "@/src/utils/error-text";
import { type AssistantGate, useAssistantGate } from "./useAssistantGate";

export type PrivateReplyState =
	{ status: "idle" } | { status: "streaming" | "done"; text: string } | { status: "failed"; errorText: string };

interface Attempt {
	request: ReplyRequest;
	controller: AbortController;
}

export interface PrivateReply {
	state: PrivateReplyState;
	proposals: Proposal[];
	/** The latest request that was sent. */
	request?: ReplyRequest;
	/** Render `<AssistantGateSheet gate={gate} />`. */
	gate: AssistantGate;
	/** Replaces the current reply. Resolves to false when consent or quota prevented the request. */
	sendRequest(request: ReplyRequest): Promise<boolean>;
	stopReply(): void;
}

/** A one-off request to Juno, with consent, quota and errors handled. The reply lives only in component state. */
export function usePrivateReply(): PrivateReply {
	const client = useClient();
	const gate = useAssistantGate();
	const [attempt, setAttempt] = useState<Attempt>();
	const [state, setState] = useState<PrivateReplyState>({ status: "idle" });
	const [proposals, setProposals] = useState<Proposal[]>([]);

	useEffect(() => {
		if (!attempt) return;
		let isCurrent = true;
		function updateState(newState: PrivateReplyState): void {
			if (isCurrent) setState(newState);
		}
		requestReply(
			client,
			attempt.request,
			attempt.controller.signal,
			(text) => updateState({ status: "streaming", text }),
			(newProposals) => isCurrent && setProposals(newProposals),
		).then(
			(text) => updateState(text ? { status: "done", text } : { status: "idle" }),
			(error) => updateState({ status: "failed", errorText: getErrorText(error) }),
		);
		return () => {
			isCurrent = false;
			attempt.controller.abort();
		};
	}, [client, attempt]);

	async function sendRequest(request: ReplyRequest): Promise<boolean> {
		if (!(await gate.requestAccess())) return false;
		setState({ status: "streaming", text: "" });
		setProposals([]);
		setAttempt({ request, controller: new AbortController() });
		return true;
	}

	return {
		state,
		proposals,
		request: attempt?.request,
		gate,
		sendRequest,
		stopReply: () => attempt?.controller.abort(),
	};
}
