import { AVATAR_COLORS, COLORS_BY_SCHEME } from "@/theme/colors";

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ["background", "surface", "surfaceElevated"];
const BACKGROUNDS_BY_TEXT_COLOR = {
	textPrimary: [...SURFACES, "surfacePressed", "surfaceSelected", "accentSubtle"],
	textSecondary: [...SURFACES, "surfacePressed", "accentSubtle", "assistantGradientLeft", "assistantGradientRight"],
	accent: [...SURFACES, "accentSubtle"],
	danger: [...SURFACES, "dangerSubtle"],
	warning: ["warningSubtle"],
	success: SURFACES,
	onPrimary: ["primary"],
	onPrimarySecondary: ["primary"],
	accentOnPrimary: ["primary"],
	onAccent: ["accent"],
	white: ["dangerSolid"],
};

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
	const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
		const channel = Number.parseInt(hex, 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundColor) {
	const luminances = [getLuminance(textColor), getLuminance(backgroundColor)];
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))("the %s scheme", (_scheme, colors) => {
	it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))("keeps %s legible on its backgrounds", (token, backgrounds) => {
		expect(backgrounds.filter((name) => getContrast(colors[token], colors[name]) < MIN_TEXT_CONTRAST)).toEqual([]);
	});
});

it("keeps initials legible on every avatar colour", () => {
	expect(AVATAR_COLORS.filter((color) => getContrast("#FFFFFF", color) < MIN_TEXT_CONTRAST)).toEqual([]);
});
