import type { ReactNode } from "react";
import { IdentifierForm } from "@/components/account/identifier-form";

export default function EmailRoute(): ReactNode {
	return <IdentifierForm kind="email" />;
}
