import type { ReactNode } from "react";
import { View } from "react-native";
import { getInitials } from "@/src/utils/initials";
import { AVATAR_COLORS } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Icon, type IconComponent } from "./icon";
import { LocalImage } from "./local-image";
import { Text } from "./text";

interface AvatarProps {
	/** Picks the colour. */
	id: string;
	name: string;
	size: number;
	/** Replaces the initials. */
	icon?: IconComponent;
	/** A local photo, drawn over the initials or icon. */
	imageUri?: string;
	isOnline?: boolean;
}

function getAvatarColor(id: string): string | undefined {
	const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
	return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

export function Avatar({ id, name, size, icon, imageUri, isOnline }: AvatarProps): ReactNode {
	const styles = useStyles();
	return (
		<View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: getAvatarColor(id) }]}>
			{icon ? (
				<Icon icon={icon} color="white" size={size * 0.48} />
			) : (
				<Text
					color="white"
					weight="semibold"
					allowFontScaling={false}
					style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
				>
					{getInitials(name)}
				</Text>
			)}
			<LocalImage uri={imageUri} recyclingKey={id} style={styles.photo} />
			{isOnline && <View style={styles.onlineDot} />}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	circle: { borderRadius: RADIUS.full, alignItems: "center", justifyContent: "center" },
	photo: { position: "absolute", width: "100%", height: "100%", borderRadius: RADIUS.full },
	onlineDot: {
		position: "absolute",
		right: -2,
		bottom: -2,
		width: 18,
		height: 18,
		borderRadius: RADIUS.full,
		borderWidth: 3,
		borderColor: colors.background,
		backgroundColor: colors.success,
	},
}));
