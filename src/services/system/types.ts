export interface SystemService {
	/** Opens Tern's page in the phone's settings. */
	openSettings(): Promise<void>;
	/** Sets the scheme of native controls, such as the keyboard, pickers and the share sheet. */
	setAppearance(appearance: "system" | "light" | "dark"): void;
	/** Opens the share sheet. */
	shareText(text: string): Promise<void>;
}
