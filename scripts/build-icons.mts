import sharp, { type Sharp } from "sharp";
import { BRAND_GRADIENT } from "../theme/colors";
import { LOGO } from "../theme/logo";

const GRADIENT_OFFSETS = [0.06, 0.16, 0.28, 0.48, 0.76, 1];
const gradientStops = BRAND_GRADIENT.colors.map(
	(color, index) => `<stop offset="${GRADIENT_OFFSETS[index]}" stop-color="${color}"/>`,
);
const BACKGROUND = `
	<radialGradient id="brand" cx="0.5" cy="1.15" r="1.25">${gradientStops.join("")}</radialGradient>
	<rect width="100" height="100" fill="url(#brand)"/>`;

function drawLogo(widthPercent: number): string {
	const offset = (100 - widthPercent) / 2;
	return `<svg x="${offset}" y="${offset}" width="${widthPercent}" height="${widthPercent}" viewBox="${LOGO.viewBox}" fill="#fff">
		<path d="${LOGO.wingPath}" opacity="${LOGO.wingOpacity}"/><path d="${LOGO.bodyPath}"/>
	</svg>`;
}

function renderImage(content: string, size: number): Sharp {
	return sharp(
		Buffer.from(
			`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`,
		),
	);
}

// The App Store rejects an icon that has an alpha channel.
await renderImage(BACKGROUND + drawLogo(70), 1024)
	.removeAlpha()
	.toFile("assets/icon.png");
await renderImage(BACKGROUND + drawLogo(70), 180).toFile("assets/icon-small.png");
await renderImage(BACKGROUND, 1024).toFile("assets/adaptive-icon-background.png");
// Android's masks keep only the middle 61%.
await renderImage(drawLogo(46), 1024).toFile("assets/adaptive-icon-foreground.png");
await renderImage(drawLogo(80), 1024).toFile("assets/splash.png");
