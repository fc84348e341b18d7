import type { ReactNode } from "react";
import { Span } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { openMention } from "@/hooks/useMentionActions";
import { splitMentions } from "@/src/utils/mentions";
import type { ColorToken } from "@/theme/colors";

interface MentionTextProps {
	text: string;
	color: ColorToken;
}

/** A run inside `Text` whose @mentions are highlighted in `color`. */
export function MentionText({ text, color }: MentionTextProps): ReactNode {
	return splitMentions(text).map(({ text: segmentText, username }, index) =>
		// biome-ignore lint/suspicious/noArrayIndexKey: segments have no identity but their index.
		username ? <Mention key={index} text={segmentText} username={username} color={color} /> : segmentText,
	);
}

interface MentionProps extends MentionTextProps {
	username: string;
}

function Mention({ text, username, color }: MentionProps): ReactNode {
	const client = useClient();
	const isCurrentUser = useCurrentUser().username === username;

	if (isCurrentUser)
		return (
			<Span color={color} weight="bold">
				{text}
			</Span>
		);
	return (
		<Span role="link" color={color} weight="medium" onPress={() => openMention(client, username)}>
			{text}
		</Span>
	);
}
