import { Icon } from "@/ui/Icon";
import { ListRow, type ListRowProps } from "@/ui/ListRow";

export function PickerRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }) {
  return (
    <ListRow
      role="radio"
      aria-label={props.title}
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="check" color="primary" /> : null}
      {...props}
    />
  );
}
