import {
	type CreatePollInput,
	createPollSchema,
	findDuplicateOptionIndex,
	MIN_POLL_OPTIONS,
	pollOptionSchema,
} from "@tern/protocol/polls";
import { z } from "zod";

/** Leaves out blank fields, and reports a missing or repeated option on the field to change. */
const optionFieldsSchema = z.array(z.object({ text: z.string() })).transform((fields, context) => {
	const texts = fields.map(({ text }) => pollOptionSchema.safeParse(text).data);
	const options = texts.filter((text) => text !== undefined);
	const duplicateOption = options[findDuplicateOptionIndex(options)];
	if (options.length < MIN_POLL_OPTIONS)
		context.addIssue({ code: "custom", path: [texts.indexOf(undefined), "text"], message: "is required" });
	if (duplicateOption)
		context.addIssue({ code: "custom", path: [texts.lastIndexOf(duplicateOption), "text"], message: "is a duplicate" });
	return options;
});

export const pollFormSchema = createPollSchema.extend({
	options: optionFieldsSchema,
}) satisfies z.ZodType<CreatePollInput>;

export type PollFormValues = z.input<typeof pollFormSchema>;
