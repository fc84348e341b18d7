import { MAX_TEAM_NAME_LENGTH, teamSchema } from "@tern/protocol/teams";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormExitGuard } from "@/components/ui/exit-guard";
import { FormField } from "@/components/ui/form-field";
import { FormScreen } from "@/components/ui/form-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { createTeam, renameTeam } from "@/src/actions/teams";
import type { TeamProps } from "./team-gate";

/** Renames `team`, or creates a team when it is omitted. */
export function TeamForm({ team }: Partial<TeamProps>): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const mode = team ? "rename" : "new";
	const form = useValidatedForm({
		schema: teamSchema,
		defaultValues: { name: team?.name ?? "" },
		onSubmit: ({ name }) => (team ? renameTeam(client, team.id, name) : createTeam(client, name)),
	});

	return (
		<FormScreen
			header={<ScreenHeader />}
			title={t(`teams.form.${mode}.title`)}
			subtitle={t("teams.form.subtitle")}
			form={form}
			submitLabel={t(`teams.form.${mode}.submit`)}
		>
			<FormField
				control={form.control}
				name="name"
				label={t("teams.form.name")}
				invalidText={t("teams.form.invalidName", { maxLength: MAX_TEAM_NAME_LENGTH })}
				autoFocus
				autoCapitalize="words"
				enterKeyHint="done"
				onSubmitEditing={form.submitForm}
			/>
			<FormExitGuard control={form.control} />
		</FormScreen>
	);
}
