import type { ReplyRequest } from "@tern/protocol/assistant";
import type { Proposal } from "@tern/protocol/proposals";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useClient } from "@/contexts/session-context";
import { requestReply } from "@/src/actions/assistant-requests";
import { getErrorText } from "@/src/utils/error-text";
import { convertMarkdownToText } from "@/src/utils/markdown-text";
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
	/** How many of the request's oldest shared messages the model did not read. */
	omittedMessageCount: number;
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
	const [omittedMessageCount, setOmittedMessageCount] = useState(0);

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
			{
				onProposals: (newProposals) => isCurrent && setProposals(newProposals),
				onTruncation: (count) => isCurrent && setOmittedMessageCount(count),
			},
		).then(
			(text) => updateState(text ? { status: "done", text } : { status: "idle" }),
			(error) => updateState({ status: "failed", errorText: getErrorText(error) }),
		);
		return () => {
			isCurrent = false;
			attempt.controller.abort();
		};
	}, [client, attempt]);

	useEffect(() => {
		if (state.status === "done") AccessibilityInfo.announceForAccessibility(convertMarkdownToText(state.text));
	}, [state]);

	async function sendRequest(request: ReplyRequest): Promise<boolean> {
		if (!(await gate.requestAccess())) return false;
		setState({ status: "streaming", text: "" });
		setProposals([]);
		setOmittedMessageCount(0);
		setAttempt({ request, controller: new AbortController() });
		return true;
	}

	return {
		state,
		proposals,
		omittedMessageCount,
		request: attempt?.request,
		gate,
		sendRequest,
		stopReply: () => attempt?.controller.abort(),
	};
}
