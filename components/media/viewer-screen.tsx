import { convertToUnicodeText } from "@tern/protocol/emoji";
import { useLocalSearchParams } from "expo-router";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ImageOff from "lucide-react-native/icons/image-off";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { navigateBack } from "@/components/ui/back-button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { HeaderRow } from "@/components/ui/screen-header";
import { Spinner } from "@/components/ui/spinner";
import { UserText } from "@/components/ui/user-text";
import { useViewerMessages } from "@/hooks/useViewerMessages";
import { SPACING } from "@/theme/metrics";
import { ColorSchemeContext } from "@/theme/theme-context";
import { MessageByline } from "./message-byline";
import { PhotoView } from "./photo-view";
import { VideoPlayer } from "./video-player";
import { ViewerActions } from "./viewer-actions";
import type { SwipeDirection } from "./zoomable-view";

/** Half a line shows that the caption scrolls. */
const MAX_CAPTION_HEIGHT = 110;

/** A conversation's photos and videos at full size, starting at the route's `messageId`. */
export function ViewerScreen({ conversation }: ConversationProps): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<ColorSchemeContext value="dark">
			<StatusBar style="light" />
			<Screen style={{ paddingBottom: insets.bottom + SPACING.md }}>
				<Viewer conversation={conversation} />
			</Screen>
		</ColorSchemeContext>
	);
}

function Viewer({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const [messageId, setMessageId] = useState(useLocalSearchParams<{ messageId: string }>().messageId);
	const { message, previousId, nextId, isLoading } = useViewerMessages(conversation.id, messageId);

	function showMessage(id: string | undefined): void {
		if (id) setMessageId(id);
	}

	function handleSwipe(direction: SwipeDirection): void {
		if (direction === "down") navigateBack();
		else showMessage(direction === "left" ? nextId : previousId);
	}

	function renderMedia(): ReactNode {
		if (isLoading) return <Spinner style={styles.fill} />;
		if (!message)
			return <EmptyState icon={ImageOff} title={t("media.viewer.goneTitle")} message={t("errors.not_found")} />;
		if (message.kind === "video") return <VideoPlayer mediaId={message.media.id} />;
		return <PhotoView message={message} onSwipe={handleSwipe} />;
	}

	return (
		<>
			<HeaderRow>
				<IconButton icon={X} label={t("media.close")} onPress={navigateBack} />
				<View style={styles.fill}>{message && <MessageByline message={message} />}</View>
				{message && <ViewerActions key={messageId} message={message} />}
			</HeaderRow>
			<View key={messageId} style={styles.fill}>
				{renderMedia()}
			</View>
			<HeaderRow>
				<IconButton
					icon={ChevronLeft}
					label={t("media.viewer.previous")}
					disabled={!previousId}
					onPress={() => showMessage(previousId)}
				/>
				<ScrollView key={messageId} style={styles.caption}>
					<UserText text={convertToUnicodeText(message?.body ?? "")} variant="bodySmall" style={styles.captionText} />
				</ScrollView>
				<IconButton
					icon={ChevronRight}
					label={t("media.viewer.next")}
					disabled={!nextId}
					onPress={() => showMessage(nextId)}
				/>
			</HeaderRow>
		</>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	caption: { flex: 1, maxHeight: MAX_CAPTION_HEIGHT },
	captionText: { textAlign: "center" },
});
