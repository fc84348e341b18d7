import type { Proposal } from "@tern/protocol/proposals";
import { getThreadMessagesQuery } from "@/src/api/assistant-queries";
import type { AppClient } from "@/src/client";
import type { AssistantMessage } from "@/src/utils/assistant-cipher";
import type { ProposalDecision } from "@/src/utils/proposals";
import { uploadThreadMessage } from "./assistant-threads";
import { createMeeting } from "./meetings";
import { createTask } from "./tasks";

/** Returns the id of the new task or meeting. The meeting has no invitees. */
export async function acceptProposal(client: AppClient, proposal: Proposal): Promise<string> {
	const { title } = proposal;
	if (proposal.kind === "task") return createTask(client, { title, deadline: proposal.deadline });
	return (await createMeeting(client, { title, startAt: proposal.startAt, durationMin: proposal.durationMin })).id;
}

/** Stores `decision` in the encrypted reply that holds the proposal. */
export async function saveProposalDecision(
	client: AppClient,
	threadId: string,
	proposalId: string,
	decision: ProposalDecision,
): Promise<void> {
	const hasProposal = ({ proposals = [] }: AssistantMessage): boolean => proposals.some(({ id }) => id === proposalId);
	// The cache changes first, so that a second decision made during the save includes this one.
	const messages = client.queryClient.setQueryData<AssistantMessage[]>(
		getThreadMessagesQuery(client, threadId).queryKey,
		(cachedMessages) =>
			cachedMessages?.map((message) =>
				hasProposal(message) ? { ...message, decisions: { ...message.decisions, [proposalId]: decision } } : message,
			),
	);
	const reply = messages?.find(hasProposal);
	if (reply) await uploadThreadMessage(client, threadId, reply);
}
