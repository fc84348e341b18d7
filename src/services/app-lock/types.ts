/** `unavailable` means that the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = "success" | "cancelled" | "failed" | "unavailable";

export interface AppLockService {
	/** Shows the system's biometric prompt, which falls back to the passcode. */
	authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
	/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
	setScreenProtection(isEnabled: boolean): Promise<void>;
}
