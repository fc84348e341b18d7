import type { SharedAgenda, SharedMessage } from "@tern/protocol/assistant";
import { listZonedDates } from "@tern/server/core/zoned-time";
import dayjs from "dayjs";
import { upperFirst } from "es-toolkit";
import { type ChatMessage, createExcerpt, parseDataBlock, parsePrompt, STAND_IN_NOTICE } from "./fake-model-replies";

export interface ToolCall {
	name: string;
	input: unknown;
}

interface PlanningReply {
	text: string;
	toolCalls?: ToolCall[];
}

const TASK_PATTERN = /(?:remind me to|add a task to|don't forget to|can you|could you) ([^.?!\n]+)/i;
const MEETING_PATTERN = /\b(?:meet|meeting|call)\b[^.?!\n]*? (?:about|for|to discuss) (?:the )?([^.?!\n]+)/i;

/** Everything is proposed for tomorrow. */
function listToolCalls(text: string, timeZone: string): ToolCall[] {
	const [, date] = listZonedDates(new Date().toISOString(), timeZone, 2);
	const meetingTitle = MEETING_PATTERN.exec(text)?.[1];
	const title = upperFirst(createExcerpt(meetingTitle ?? TASK_PATTERN.exec(text)?.[1] ?? "").replace(/ tomorrow$/, ""));
	if (meetingTitle) return [{ name: "propose_meeting", input: { title, startAt: `${date}T10:00`, durationMin: 30 } }];
	return title ? [{ name: "propose_task", input: { title, deadline: `${date}T18:00` } }] : [];
}

function describeAgenda({ items }: SharedAgenda): string {
	if (items.length === 0) return "Your day is clear.";
	const lines = items.map(({ title, startAt, deadline }) => {
		const time = startAt ?? deadline;
		return `- **${title}**, ${time ? dayjs(time).format("ddd H:mm") : "any time"}`;
	});
	return `## Your day\n\n${lines.join("\n")}`;
}

/** Picks tool calls by keyword, or lists the shared agenda. Returns undefined for any other request. */
export function composePlanningReply(messages: ChatMessage[], hasTools: boolean): PlanningReply | undefined {
	const { prompt, question } = parsePrompt(messages);
	const timeZone = parseDataBlock<{ timeZone: string }>(prompt, "user")?.timeZone ?? "UTC";
	const sharedMessages = parseDataBlock<SharedMessage[]>(prompt, "chat_messages");
	const agenda = parseDataBlock<SharedAgenda>(prompt, "agenda");

	const texts = sharedMessages && /propose/i.test(question) ? sharedMessages.map(({ text }) => text) : [question];
	const toolCalls = hasTools ? texts.flatMap((text) => listToolCalls(text, timeZone)) : [];
	if (toolCalls.length > 0) return { text: `Here's what I'd add.\n\n${STAND_IN_NOTICE}`, toolCalls };
	return agenda && { text: `${describeAgenda(agenda)}\n\n${STAND_IN_NOTICE}` };
}
