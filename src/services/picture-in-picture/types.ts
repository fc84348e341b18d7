import type { Unsubscribe } from "@/src/utils/subscriptions";

/** Android's picture-in-picture, which shrinks the whole app. On iOS a video view does this itself. */
export interface PictureInPictureService {
	/** Whether leaving the app starts picture-in-picture. */
	setAutoEnter(isEnabled: boolean): void;
	isActive(): boolean;
	onChange(listener: () => void): Unsubscribe;
}
