import { type ComponentRef, type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from "react";
import { findNodeHandle, NativeModules } from "react-native";
import { type MediaStream, RTCView, ScreenCapturePickerView } from "react-native-webrtc";

export interface BroadcastPickerHandle {
	/** Shows the picker. Resolves to true at the first frame of `stream`, and to false at the next call or on unmount. */
	requestBroadcast(stream: MediaStream): Promise<boolean>;
}

interface BroadcastRequest {
	streamUrl: string;
	resolve(hasStarted: boolean): void;
}

/**
 * iOS starts the broadcast extension only from its own picker view, and does not report the user's choice.
 * An invisible video view detects the first frame instead.
 */
export function BroadcastPicker({ ref }: { ref: Ref<BroadcastPickerHandle> }): ReactNode {
	const viewRef = useRef<ComponentRef<typeof ScreenCapturePickerView>>(null);
	const [request, setRequest] = useState<BroadcastRequest>();

	useImperativeHandle(ref, () => ({
		requestBroadcast: (stream) => new Promise((resolve) => setRequest({ streamUrl: stream.toURL(), resolve })),
	}));
	useEffect(() => {
		if (!request) return;
		NativeModules.ScreenCapturePickerViewManager.show(findNodeHandle(viewRef.current));
		return () => request.resolve(false);
	}, [request]);

	function handleFirstFrame(): void {
		request?.resolve(true);
		setRequest(undefined);
	}

	return (
		<>
			<ScreenCapturePickerView ref={viewRef} />
			{request && <RTCView streamURL={request.streamUrl} onDimensionsChange={handleFirstFrame} />}
		</>
	);
}
