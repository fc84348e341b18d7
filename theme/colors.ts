export type ColorSchemeName = "light" | "dark";

/** The same in both schemes. */
const fixedColors = {
	white: "#FFFFFF",
	black: "#0B0D10",
	transparent: "transparent",
	dangerSolid: "#D92D35",
	backdrop: "rgba(5, 8, 12, 0.5)",
	mediaOverlay: "rgba(11, 13, 16, 0.65)",
	/** A secondary button on the brand gradient. */
	translucent: "rgba(255, 255, 255, 0.72)",
	/** A button on the dark end of the brand gradient. */
	translucentSubtle: "rgba(255, 255, 255, 0.16)",
};

const lightColors = {
	...fixedColors,
	background: "#FFFFFF",
	backgroundTransparent: "#FFFFFF00",
	surface: "#F2F3F7",
	surfaceElevated: "#FFFFFF",
	surfacePressed: "#E4E6EC",
	surfaceSelected: "#FFFFFF",
	tabSelected: "#F2F3F7",
	border: "#DDE0E6",
	borderStrong: "#838A95",
	textPrimary: "#0B0D10",
	textSecondary: "#5F6670",
	primary: "#15181D",
	onPrimary: "#FFFFFF",
	onPrimarySecondary: "#AEB5BF",
	accent: "#07707F",
	onAccent: "#FFFFFF",
	accentSubtle: "#DFF3F4",
	accentOnPrimary: "#5CD3D9",
	assistantGradientLeft: "#C6ECF1",
	assistantGradientRight: "#FCF2CF",
	danger: "#C2252C",
	dangerSubtle: "#FDECEC",
	warning: "#7D5700",
	warningSubtle: "#FCF3D9",
	success: "#17783F",
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

const darkColors: ThemeColors = {
	...fixedColors,
	background: "#000000",
	backgroundTransparent: "#00000000",
	surface: "#1A1C1F",
	surfaceElevated: "#26292D",
	surfacePressed: "#32363B",
	surfaceSelected: "#32363B",
	tabSelected: "#32363B",
	border: "#33373C",
	borderStrong: "#7D848E",
	textPrimary: "#F7F8FA",
	textSecondary: "#A3AAB4",
	primary: "#E8EBEF",
	onPrimary: "#0B0D10",
	onPrimarySecondary: "#555C66",
	accent: "#5CD3D9",
	onAccent: "#03252A",
	accentSubtle: "#0C3035",
	accentOnPrimary: "#07707F",
	assistantGradientLeft: "#0A3442",
	assistantGradientRight: "#0B2545",
	danger: "#FF7B78",
	dangerSubtle: "#3A1415",
	warning: "#F2C75C",
	warningSubtle: "#30260B",
	success: "#4FD384",
};

export const COLORS_BY_SCHEME: Record<ColorSchemeName, ThemeColors> = { light: lightColors, dark: darkColors };

export const AVATAR_COLORS = ["#2F6FC4", "#0E7D85", "#7059C7", "#A85D2A", "#38804F", "#B04A6C", "#58677F"];

/** Radial, from the centre outwards. White text is legible only beyond the 0.53 stop. */
export const BRAND_GRADIENT = {
	colors: ["#FCF2CF", "#BFE8D6", "#52BDBE", "#0E7490", "#0B3D68", "#06172F"],
	positions: [0.14, 0.27, 0.39, 0.53, 0.73, 1],
};
