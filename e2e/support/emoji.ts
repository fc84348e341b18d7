import type { Locator } from "@playwright/test";

/** Counts the images in `container` that have decoded. */
export function countLoadedImages(container: Locator) {
	return container.locator("img").evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
}
