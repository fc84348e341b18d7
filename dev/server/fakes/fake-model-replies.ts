import type { SharedMessage, Turn } from "@tern/protocol/assistant";
import type { SpokenLine } from "@tern/server/meetings/summary/summarize-transcript";
import { composeFakeMeetingNotes } from "./fake-meeting-notes";

export interface ChatMessage {
	role: string;
	content: string;
}

export const STAND_IN_NOTICE = "*Scripted reply from the stand-in model.*";

const PHRASEBOOK: [english: string, portuguese: string, spanish: string, french: string][] = [
	["good morning", "bom dia", "buenos días", "bonjour"],
	["thank you", "obrigada", "gracias", "merci"],
	["see you soon", "até já", "hasta pronto", "à bientôt"],
	["see you tomorrow", "até amanhã", "hasta mañana", "à demain"],
	["where is the station", "onde fica a estação", "dónde está la estación", "où est la gare"],
];
const PHRASEBOOK_LANGUAGES = [/english/i, /portuguese/i, /spanish/i, /french/i];

const SCRIPTED_REPLIES: [questionPattern: RegExp, reply: string][] = [
	[/capital of portugal/i, "The capital of Portugal is **Lisbon**."],
	[
		/brainstorm|ideas?\b/i,
		"Three directions to try:\n\n- **Make it together:** a class or a shared project\n- **Make it personal:** something tied to one good memory\n- **Make it a surprise:** a day out with the route kept secret\n\nWhich one should we develop?",
	],
	[
		/\bplan\b|steps/i,
		"## Your plan\n\nAn easy pace, with time to spare:\n\n1. Do the **hardest thing** first\n2. Group the **small errands** before lunch\n3. Keep one hour free for surprises\n4. Finish with a walk before dark\n\nIf anything needs a ticket, it's worth **booking a day ahead**.",
	],
	[/draft|write/i, "Hi! I've been meaning to get in touch. Do you have time for a quick call this week?"],
];

export function parseDataBlock<Data>(prompt: string, tagName: string): Data | undefined {
	const json = new RegExp(`<${tagName}>\\n([^\\n]*)\\n</${tagName}>`).exec(prompt)?.[1];
	return json === undefined ? undefined : JSON.parse(json);
}

export function createExcerpt(text: string): string {
	return [...text.replace(/\s+/g, " ").trim()].slice(0, 100).join("");
}

function translatePhrases(question: string, sourceText: string): string {
	const languageIndex = Math.max(
		0,
		PHRASEBOOK_LANGUAGES.findLastIndex((pattern) => pattern.test(question)),
	);
	const entries = PHRASEBOOK.filter((phrases) => phrases.some((phrase) => sourceText.toLowerCase().includes(phrase)));
	if (entries.length === 0) return `My phrasebook has no entry for “${createExcerpt(sourceText)}”.`;
	return `“${entries.map((phrases) => phrases[languageIndex]).join(", ")}”`;
}

function listMessages(messages: SharedMessage[]): string {
	return messages
		.map(({ author, isFromUser, text }) => `- **${isFromUser ? "You" : author}:** ${createExcerpt(text)}`)
		.join("\n");
}

function composeChatReply(question: string, messages: SharedMessage[]): string {
	if (/translate/i.test(question)) {
		const message = messages.findLast(({ isFromUser }) => !isFromUser) ?? messages.at(-1);
		return translatePhrases(question, message?.text ?? "");
	}
	if (/summar/i.test(question)) return `**The latest in this chat**\n\n${listMessages(messages.slice(-3))}`;
	const keywords = question.toLowerCase().match(/\p{L}{5,}/gu) ?? [];
	const matches = messages.filter(({ text }) => keywords.some((keyword) => text.toLowerCase().includes(keyword)));
	return matches.length > 0
		? `Here's what was said:\n\n${listMessages(matches.slice(-3))}`
		: "These messages don't mention that.";
}

function composeThreadReply(question: string, memory: string): string {
	if (/translate/i.test(question)) return translatePhrases(question, question);
	if (memory && /remember|remind me|earlier/i.test(question)) return `Here's what I remember:\n\n${memory}`;
	return (
		SCRIPTED_REPLIES.find(([pattern]) => pattern.test(question))?.[1] ??
		"Good question. I'd start with what matters most to you, then try the smallest step that tests it. What have you considered so far?"
	);
}

export function parsePrompt(messages: ChatMessage[]): { prompt: string; question: string } {
	return {
		prompt: messages.map(({ content }) => content).join("\n\n"),
		question:
			messages
				.at(-1)
				?.content.split(/<\/chat_messages>|<\/agenda>/)
				.at(-1) ?? "",
	};
}

/** Picks a reply by keyword. No model runs. */
export function composeFakeReply(messages: ChatMessage[]): string {
	const { prompt, question } = parsePrompt(messages);
	const memory = parseDataBlock<string>(prompt, "memory") ?? "";
	const newTurns = parseDataBlock<Turn[]>(prompt, "new_turns");
	const sharedMessages = parseDataBlock<SharedMessage[]>(prompt, "chat_messages");
	const transcript = parseDataBlock<SpokenLine[]>(prompt, "transcript");

	if (transcript) return composeFakeMeetingNotes(transcript);
	if (newTurns) {
		const notes = newTurns.filter(({ role }) => role === "user").map(({ content }) => createExcerpt(content));
		return [memory, ...notes].join(" ").trim();
	}
	if (!prompt.startsWith("You are Juno")) return parseDataBlock<string>(prompt, "overview") ?? STAND_IN_NOTICE;
	// A suggested reply is inserted into a chat as it is, so it has no notice.
	if (sharedMessages && /suggest/i.test(question)) return "Sounds good to me. Thanks for sorting it out!";
	const reply = sharedMessages ? composeChatReply(question, sharedMessages) : composeThreadReply(question, memory);
	return `${reply}\n\n${STAND_IN_NOTICE}`;
}
