import type { SpokenLine } from "@tern/server/meetings/summary/summarize-transcript";

const DECISION_WORDS = /\b(agreed?|decided?|settled)\b/i;
const ACTION_WORDS = /\b(needs? to|I'll|I will)\b/i;

/** Picks decisions and action items from a transcript by keyword. No model runs. */
export function composeFakeMeetingNotes(lines: SpokenLine[]): string {
	const [firstSpeaker, firstText] = lines[0] ?? [];
	return JSON.stringify({
		overview: `${firstSpeaker} began with “${firstText}”. Scripted by the stand-in model.`,
		decisions: lines.filter(([, text]) => DECISION_WORDS.test(text)).map(([, text]) => text),
		actionItems: lines
			.filter(([, text]) => ACTION_WORDS.test(text))
			.map(([owner, title]) => ({ title, owner, deadline: null })),
	});
}
