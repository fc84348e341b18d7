import type { Server } from "socket.io";
import type { FakePush } from "./fakes/fake-push";
import { PUSH_DELIVERY_NAMESPACE } from "./push-delivery";

/** Forwards each push that a fake provider accepts to the fake device that holds its token, if it is connected. */
export function deliverPushes(io: Server, fakePush: FakePush): void {
	const namespace = io.of(PUSH_DELIVERY_NAMESPACE);
	namespace.on("connection", (socket) => socket.join(String(socket.handshake.auth.token)));
	fakePush.onPush = (push) => namespace.to(push.token).emit("push", push);
}
