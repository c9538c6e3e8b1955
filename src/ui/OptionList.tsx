import { Icon, type IconName } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

interface Props<Value extends string> {
  title?: string;
  footer?: string;
  options: readonly { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends string>(props: Props<Value>) {
  const { title, footer, options, value, onChange } = props;
  return (
    <ListSection title={title} footer={footer}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          onPress={() => onChange(option.value)}
          trailing={
            option.value === value ? (
              <Icon name="check-circle" color="primary" />
            ) : (
              <Icon name="circle-outline" color="textMuted" />
            )
          }
        />
      ))}
    </ListSection>
  );
}
