import type { Proposal } from "@tern/protocol/proposals";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import { storeThreadMessage, uploadThreadMessage } from "@/src/sync/assistant-history";
import type { AssistantMessage } from "@/src/utils/assistant-cipher";
import type { ProposalDecision } from "@/src/utils/proposals";
import { createMeeting } from "./meetings";
import { createTask } from "./tasks";

const logger = getModuleLogger("assistant");

/** Returns the id of the new task or meeting. The meeting has no invitees. */
export async function acceptProposal(client: AppClient, proposal: Proposal): Promise<string> {
	const { title } = proposal;
	if (proposal.kind === "task") return createTask(client, { title, deadline: proposal.deadline });
	return (await createMeeting(client, { title, startAt: proposal.startAt, durationMin: proposal.durationMin })).id;
}

/** Stores `decision` in the reply that holds the proposal. After a failed upload, the thread's next sync repeats it. */
export async function saveProposalDecision(
	client: AppClient,
	threadId: string,
	proposalId: string,
	decision: ProposalDecision,
): Promise<void> {
	const { messages, lock } = client.stores.assistant.history;
	const findReply = (): AssistantMessage | undefined =>
		messages.get(threadId)?.find(({ proposals }) => proposals?.some(({ id }) => id === proposalId));
	const reply = findReply();
	if (!reply) return;
	storeThreadMessage(client, threadId, { ...reply, decisions: { ...reply.decisions, [proposalId]: decision } });
	await lock
		.runExclusive(async () => {
			// The reply may have been answered again while the lock was held.
			const currentReply = findReply();
			if (currentReply) await uploadThreadMessage(client, threadId, currentReply);
		})
		.catch((error) => logger.info("decision upload postponed", { threadId, error }));
}
