import RNCallKeep from "react-native-callkeep";
import { z } from "zod";

const BUILT_IN_ROUTE_TYPES = ["Phone", "Speaker"];

/** The library declares no result for `getAudioRoutes`. */
const audioRoutesSchema = z.array(z.object({ type: z.string() })).catch([]);

/** CallKeep's name for the route of a connected headset, such as "Bluetooth". */
export async function findHeadsetRoute(): Promise<string | undefined> {
	const routes = audioRoutesSchema.parse(await RNCallKeep.getAudioRoutes().catch(() => []));
	return routes.find(({ type }) => !BUILT_IN_ROUTE_TYPES.includes(type))?.type;
}
