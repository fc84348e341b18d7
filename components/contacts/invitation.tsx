import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InfoIdentity } from "@/components/chat-info/info-identity";
import { ScrollContent } from "@/components/ui/scroll-content";

interface InvitationProps extends ComponentProps<typeof InfoIdentity> {
	/** The button that accepts it. */
	children: ReactNode;
}

/** The user, group or channel that an invite link leads to. */
export function Invitation({ children, ...identity }: InvitationProps): ReactNode {
	return (
		<ScrollContent>
			<View style={styles.identity}>
				<InfoIdentity {...identity} />
			</View>
			{children}
		</ScrollContent>
	);
}

const styles = StyleSheet.create({
	identity: { flexGrow: 1, justifyContent: "center" },
});
