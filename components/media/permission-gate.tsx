import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useServices } from "@/contexts/services-context";

const PERMISSION_SERVICES = { camera: "mediaPicker", microphone: "voiceRecorder", photos: "photoLibrary" } as const;

export type PermissionName = keyof typeof PERMISSION_SERVICES;

interface PermissionGate {
	/** Resolves to whether all are granted. A denial opens `permissionDialog`. */
	requestPermissions(...names: PermissionName[]): Promise<boolean>;
	permissionDialog: ReactNode;
}

export function usePermissionGate(): PermissionGate {
	const { t } = useTranslation();
	const services = useServices();
	const [deniedName, setDeniedName] = useState<PermissionName>();

	async function requestPermissions(...names: PermissionName[]): Promise<boolean> {
		for (const name of names) {
			if ((await services[PERMISSION_SERVICES[name]].requestPermission()) === "granted") continue;
			setDeniedName(name);
			return false;
		}
		return true;
	}

	const permissionDialog = deniedName && (
		<ConfirmDialog
			title={t(`media.permission.${deniedName}.title`)}
			message={t(`media.permission.${deniedName}.message`)}
			confirmLabel={t("common.openSettings")}
			onConfirm={services.system.openSettings}
			onClose={() => setDeniedName(undefined)}
		/>
	);
	return { requestPermissions, permissionDialog };
}
