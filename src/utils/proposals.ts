/** What the user did with a proposal. `resourceId` is the id of the task or meeting. */
export type ProposalDecision = { type: "dismissed" } | { type: "added"; resourceId: string };

/** By proposal id. */
export type ProposalDecisions = Record<string, ProposalDecision>;
