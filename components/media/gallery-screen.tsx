import { FlashList } from "@shopify/flash-list";
import type { GalleryCategory } from "@tern/protocol/media";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import Mic from "lucide-react-native/icons/mic";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SkeletonRows } from "@/components/ui/skeleton-rows";
import { useGallery } from "@/hooks/useGallery";
import { useVoiceInterruption } from "@/hooks/useVoiceInterruption";
import { getMessageSource, type MediaMessage } from "@/src/utils/media-sources";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { FileRow } from "./file-row";
import { MediaThumbnail } from "./media-thumbnail";
import { MessageByline } from "./message-byline";
import { VoicePlayer } from "./voice-player";

const CATEGORIES: GalleryCategory[] = ["visual", "file", "voice"];
const CATEGORY_ICONS = { visual: Images, file: FileText, voice: Mic };
const GRID_COLUMN_COUNT = 3;

export function GalleryScreen({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const [category, setCategory] = useState<GalleryCategory>("visual");
	useVoiceInterruption();
	return (
		<Screen>
			<ScreenHeader title={t("media.gallery.title")} />
			<View style={styles.categories}>
				<SegmentedControl
					options={CATEGORIES.map((value) => ({ value, label: t(`media.gallery.${value}`) }))}
					value={category}
					onChange={setCategory}
				/>
			</View>
			<GalleryList key={category} conversationId={conversation.id} category={category} />
		</Screen>
	);
}

interface GalleryListProps {
	conversationId: string;
	category: GalleryCategory;
}

function GalleryList({ conversationId, category }: GalleryListProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	// A page can consist of cached messages only, so pages load until the list has grown.
	const [requestedCount, setRequestedCount] = useState(0);
	const { messages, isLoading, query } = useGallery(conversationId, category, ({ length }) => length < requestedCount);

	if (messages.length === 0) {
		if (isLoading) return <SkeletonRows />;
		if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
		const title = t(`media.gallery.emptyTitle.${category}`);
		return <EmptyState icon={CATEGORY_ICONS[category]} title={title} message={t("media.gallery.emptyMessage")} />;
	}
	return (
		<FlashList
			data={messages}
			numColumns={category === "visual" ? GRID_COLUMN_COUNT : 1}
			keyExtractor={(message) => message.id}
			renderItem={({ item }) => <GalleryItem key={item.clientId} message={item} />}
			onEndReached={() => setRequestedCount(messages.length + 1)}
			maintainVisibleContentPosition={{ disabled: true }}
			ListFooterComponent={
				query.isError ? (
					<Button label={t("media.gallery.loadOlder")} variant="link" onPress={query.fetchNextPage} />
				) : null
			}
			contentContainerStyle={{ paddingHorizontal: SPACING.xl - SPACING.xxs, paddingBottom: insets.bottom + SPACING.xl }}
		/>
	);
}

interface GalleryItemProps {
	message: MediaMessage;
}

function GalleryItem({ message }: GalleryItemProps): ReactNode {
	const styles = useStyles();
	const { kind, media } = message;
	if (kind === "image" || kind === "video") return <MediaThumbnail message={message} style={styles.tile} />;
	return (
		<View style={styles.card}>
			<MessageByline message={message} />
			{kind === "voice" ? (
				<VoicePlayer media={media} source={getMessageSource(message, "original")} />
			) : (
				<FileRow message={message} />
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	categories: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
	tile: { aspectRatio: 1, margin: SPACING.xxs, borderRadius: RADIUS.sm },
	card: {
		gap: SPACING.xs,
		marginHorizontal: SPACING.xxs,
		marginBottom: SPACING.md,
		padding: SPACING.xl,
		paddingTop: SPACING.lg,
		borderRadius: RADIUS.xl,
		backgroundColor: colors.surface,
	},
}));
