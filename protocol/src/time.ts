import { z } from "zod";

/** Any ISO 8601 time with an offset, converted to UTC so that times compare as strings. */
export const instantSchema = z.iso
	.datetime({ offset: true })
	.transform((text) => new Date(text).toISOString())
	.refine((time) => time >= "1970" && time < "3000", "is outside the years 1970 to 2999");
