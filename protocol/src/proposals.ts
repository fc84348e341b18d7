import type { MeetingFields } from "./meetings";
import type { Task } from "./tasks";

export const MAX_PROPOSALS_PER_REPLY = 5;

export interface TaskProposal extends Pick<Task, "title" | "deadline"> {
	id: string;
	kind: "task";
}

export interface MeetingProposal extends Pick<MeetingFields, "title" | "startAt" | "durationMin"> {
	id: string;
	kind: "meeting";
}

/** A validated tool call of the model. It is only data: the server never acts on one. */
export type Proposal = TaskProposal | MeetingProposal;
