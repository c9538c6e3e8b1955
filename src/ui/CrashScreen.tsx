import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useColors } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";

/** Replaces screens that failed to render. Stores and background tasks live outside them. */
export function CrashScreen({ retry }: { retry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <EmptyState
        picture="lifebuoy"
        title={t("states.crashTitle")}
        message={t("states.crashMessage")}
      >
        <Button label={t("actions.retry")} onPress={() => retry()} />
      </EmptyState>
    </View>
  );
}
