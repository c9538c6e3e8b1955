import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AnglingMethod } from "@/api/generated";
import { useMethodText } from "@/assistant/hooks/useMethodText";
import { FactRows } from "@/coach/components/FactRows";
import { RigDiagram } from "@/coach/components/RigDiagram";
import type coachTexts from "@/coach/locales/en.json";
import { Text } from "@/ui/Text";

interface Props {
  method: AnglingMethod;
  label: string;
}

export function MethodDetails({ method, label }: Props) {
  const { t } = useTranslation("coach");
  const text = useMethodText(method);
  return (
    <>
      <View>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text role="heading" variant="section">{`${text.bait} · ${text.technique}`}</Text>
      </View>
      <RigDiagram method={method} />
      <FactRows
        facts={[
          [t("facts.rig"), text.rig],
          [t("facts.hook"), text.hook],
          [t("facts.retrieve"), text.retrieve],
        ]}
      />
      <Text variant="secondary">
        {t(`techniques.${method.technique as keyof typeof coachTexts.techniques}`)}
      </Text>
    </>
  );
}
