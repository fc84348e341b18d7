import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Span, Text } from "@/components/ui/text";
import { SIZE } from "@/theme/metrics";

interface PromptLinkProps {
	prompt: string;
	label: string;
	onPress(): void;
}

export function PromptLink({ prompt, label, onPress }: PromptLinkProps): ReactNode {
	return (
		<PressableScale role="link" onPress={onPress} style={styles.link}>
			<Text variant="bodySmall" color="textSecondary" isCentered>
				{prompt}{" "}
				<Span weight="semibold" color="accent">
					{label}
				</Span>
			</Text>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	link: { minHeight: SIZE.control, justifyContent: "center" },
});
