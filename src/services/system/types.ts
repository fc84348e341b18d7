export interface SystemService {
	/** Opens Tern's page in the phone's settings. */
	openSettings(): Promise<void>;
	/** Opens the share sheet. */
	shareText(text: string): Promise<void>;
}
