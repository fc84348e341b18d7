import { type ReactNode, useState } from "react";
import { ActionSheet } from "./action-sheet";
import { ListRow, type ListRowProps } from "./list-row";

interface SelectRowProps<Value> extends Pick<ListRowProps, "title" | "icon"> {
	/** An explanation above the options. */
	message?: string;
	options: { value: Value; label: string }[];
	value: Value;
	onChange(value: Value): void;
}

/** A row that shows the current option and opens a sheet with all of them. */
export function SelectRow<Value>({ title, icon, message, options, value, onChange }: SelectRowProps<Value>): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const actions = options.map((option) => ({
		label: option.label,
		isSelected: option.value === value,
		onPress: () => onChange(option.value),
	}));
	return (
		<>
			<ListRow
				title={title}
				icon={icon}
				value={actions.find((action) => action.isSelected)?.label}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && <ActionSheet title={title} message={message} actions={actions} onClose={() => setIsOpen(false)} />}
		</>
	);
}
