import { type Identifier, parseIdentifier } from "@tern/protocol/identifiers";
import { z } from "zod";
import { getDeviceRegionCode } from "./device-locale";

/** Parses a form's email address or phone number into its canonical value. `kind` accepts only one of the two. */
export function createIdentifierSchema(kind?: Identifier["kind"]): z.ZodType<string, string> {
	return z
		.string()
		.transform((text) => {
			const identifier = parseIdentifier(text, getDeviceRegionCode());
			return !kind || identifier?.kind === kind ? identifier?.value : undefined;
		})
		.pipe(z.string());
}
