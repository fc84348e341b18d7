import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Text, type TextStyle, View } from "react-native";
import { Renderer, useMarkdown } from "react-native-marked";
import { TypingDots } from "@/components/ui/typing-dots";
import { getTextDirection } from "@/src/utils/text-direction";
import { showErrorToast } from "@/src/utils/toast";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { FONT_FAMILIES, MONOSPACE_FONT_FAMILY, TYPOGRAPHY } from "@/theme/typography";

const WEB_URL = /^https?:\/\//i;

/** Text in a prompt can steer the reply, so nothing in a reply loads a URL by itself or hides where a link goes. */
class ReplyRenderer extends Renderer {
	constructor(private readonly textStyle: TextStyle) {
		super();
	}

	override image(_uri: string, altText = ""): ReactNode {
		return this.text(altText, this.textStyle);
	}

	override linkImage(_url: string, imageUri: string, altText?: string): ReactNode {
		return this.image(imageUri, altText);
	}

	override link(label: string | ReactNode[], url: string, style?: TextStyle): ReactNode {
		if (!WEB_URL.test(url)) return this.text(label, this.textStyle);
		return (
			<Text key={this.getKey()} role="link" style={style} onPress={() => Linking.openURL(url).catch(showErrorToast)}>
				{label}
				{label !== url && ` (${url})`}
			</Text>
		);
	}
}

interface ReplyMarkdownProps {
	/** Empty until the first token arrives. */
	markdown: string;
}

export function ReplyMarkdown({ markdown }: ReplyMarkdownProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const elements = useMarkdown(markdown, { styles, renderer: new ReplyRenderer(styles.text) });
	if (!markdown) {
		return (
			<View accessible role="progressbar" aria-label={t("assistant.thinking")} style={styles.typingIndicator}>
				<TypingDots />
			</View>
		);
	}
	return <View style={{ gap: SPACING.xs, direction: getTextDirection(markdown) }}>{elements}</View>;
}

const useStyles = createStylesHook((colors) => {
	// Each Inter weight is its own family, so the library's fontWeight is reset.
	const text: TextStyle = { ...TYPOGRAPHY.body, lineHeight: 24, fontWeight: "normal", color: colors.textPrimary };
	const strong: TextStyle = { ...text, fontFamily: FONT_FAMILIES.semibold };
	const minorHeading: TextStyle = { ...strong, marginVertical: SPACING.xs, paddingBottom: 0, borderBottomWidth: 0 };
	const majorHeading: TextStyle = { ...minorHeading, ...TYPOGRAPHY.heading };
	const codeText: TextStyle = {
		...text,
		...TYPOGRAPHY.bodySmall,
		fontFamily: MONOSPACE_FONT_FAMILY,
	};
	return {
		typingIndicator: { paddingVertical: SPACING.lg },
		text,
		strong,
		em: text,
		strikethrough: text,
		li: text,
		link: { ...text, fontStyle: "normal", color: colors.accent, textDecorationLine: "underline" },
		paragraph: { paddingVertical: SPACING.xs },
		h1: majorHeading,
		h2: majorHeading,
		h3: minorHeading,
		h4: minorHeading,
		h5: minorHeading,
		h6: minorHeading,
		codeText,
		codespan: { ...codeText, fontStyle: "normal", backgroundColor: colors.surfacePressed },
		code: { padding: SPACING.lg, borderRadius: RADIUS.sm, backgroundColor: colors.surfacePressed },
		blockquote: { borderLeftColor: colors.border, opacity: 1 },
		hr: { borderBottomColor: colors.border },
		table: { borderColor: colors.border },
	};
});
