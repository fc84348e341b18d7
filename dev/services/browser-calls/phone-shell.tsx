import type { ReactNode } from "react";
import { useStoreValue } from "@/hooks/useStore";
import type { RecordValue } from "@/src/stores/records";
import type { FakeSystemCallService } from "../fake-system-calls";

export type PhoneScreen = "app" | "lock" | "home" | "pictureInPicture";

const SHELL_CSS = `
	.phone-shell { font: 15px system-ui, sans-serif; color: white; text-align: center; }
	.phone-shell button { border: 0; font: inherit; color: white; cursor: pointer; background: #0006; }
	.phone-shell section {
		position: fixed; inset: 0; z-index: 10; box-sizing: border-box; padding: 96px 24px 72px;
		display: flex; flex-direction: column; background: linear-gradient(#39465a, #11161d);
	}
	.phone-shell footer { margin-top: auto; display: flex; justify-content: space-around; }
	.phone-shell footer button { width: 84px; height: 84px; border-radius: 50%; }
	.phone-shell nav { position: fixed; left: 0; right: 0; bottom: 0; z-index: 10; pointer-events: none; }
	.phone-shell nav button { margin: 0 2px; font-size: 10px; opacity: 0; pointer-events: auto; vertical-align: bottom; }
	.phone-shell nav:hover button, .phone-shell nav button:focus { opacity: 1; }`;

const PICTURE_IN_PICTURE_CSS = `
	#root { position: fixed; right: 16px; top: 220px; z-index: 11; width: 144px; height: 256px; overflow: hidden; border-radius: 20px; }`;

interface PhoneShellProps {
	screen: RecordValue<PhoneScreen>;
	systemCalls: FakeSystemCallService;
	onGoHome(): void;
}

/** What the phone itself would draw around the app: its lock screen, home screen and incoming-call screen. */
export function PhoneShell({ screen, systemCalls, onGoHome }: PhoneShellProps): ReactNode {
	const currentScreen = useStoreValue(screen);
	const call = useStoreValue(systemCalls.latestCall);
	const screenTitle = { app: null, lock: "Lock screen", home: "Home screen", pictureInPicture: "Picture-in-picture" }[
		currentScreen
	];

	function answerCall(callId: string): void {
		screen.set("app");
		systemCalls.emitEvent({ type: "answer", callId });
	}

	return (
		<div className="phone-shell">
			<style>{SHELL_CSS + (currentScreen === "pictureInPicture" ? PICTURE_IN_PICTURE_CSS : "")}</style>
			{screenTitle ? (
				<section aria-label={screenTitle}>
					<h1>{screenTitle}</h1>
					<p>Stand-in for the phone's own screen</p>
					<footer>
						<button type="button" onClick={() => screen.set("app")}>
							Open Tern
						</button>
					</footer>
				</section>
			) : (
				<nav>
					<button type="button" onClick={() => screen.set("lock")}>
						Lock phone
					</button>
					<button type="button" onClick={onGoHome}>
						Go home
					</button>
				</nav>
			)}
			{call?.state === "ringing" && (
				<section aria-label="System call screen">
					<p>Tern {call.hasVideo ? "video" : "voice"} call</p>
					<h1>{call.title}</h1>
					<p>Stand-in for the phone's call screen</p>
					<footer>
						<button
							type="button"
							style={{ background: "#d92d35" }}
							onClick={() => systemCalls.emitEvent({ type: "end", callId: call.callId })}
						>
							Decline
						</button>
						<button type="button" style={{ background: "#17783f" }} onClick={() => answerCall(call.callId)}>
							Answer
						</button>
					</footer>
				</section>
			)}
		</div>
	);
}
