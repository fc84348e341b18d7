import { useRef, useState } from "react";
import { showErrorToast } from "@/src/utils/toast";

export interface Action<Parameters extends unknown[]> {
	/** Ignored while an earlier call is pending. Never rejects. */
	run(...parameters: Parameters): Promise<void>;
	isPending: boolean;
}

/** Runs an action for a control: tracks its progress and shows its failure, by default as a toast. */
export function useAction<Parameters extends unknown[]>(
	action: (...parameters: Parameters) => Promise<unknown>,
	onError: (error: unknown) => void = showErrorToast,
): Action<Parameters> {
	const [isPending, setIsPending] = useState(false);
	const isRunningRef = useRef(false);

	async function runAction(...parameters: Parameters): Promise<void> {
		if (isRunningRef.current) return;
		isRunningRef.current = true;
		setIsPending(true);
		await action(...parameters).catch(onError);
		isRunningRef.current = false;
		setIsPending(false);
	}

	return { run: runAction, isPending };
}
