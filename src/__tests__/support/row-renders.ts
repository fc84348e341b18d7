import * as messageBubble from "@/components/chat/message-bubble";
import * as chatRowLayout from "@/components/chat-list/chat-row-layout";

// A row renders its spied component whenever it renders itself, because Jest runs without React Compiler.
export const messageRowSpy = jest.spyOn(messageBubble, "MessageBubble");
export const chatRowSpy = jest.spyOn(chatRowLayout, "ChatRowLayout");

/** The message rows rendered since `messageRowSpy` was last cleared. */
export function listRenderedBodies() {
	return [...new Set(messageRowSpy.mock.calls.map(([props]) => props.message.body))];
}

/** The chat list rows rendered since `chatRowSpy` was last cleared. */
export function listRenderedTitles() {
	return [...new Set(chatRowSpy.mock.calls.map(([props]) => props.title))];
}
