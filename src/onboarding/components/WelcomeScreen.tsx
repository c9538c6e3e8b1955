import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LANGUAGE_OPTIONS } from "@/account/languageOptions";
import { languageState, setLanguage } from "@/i18n/language";
import { CoverScreen } from "@/onboarding/components/CoverScreen";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";

export function WelcomeScreen() {
  const { t } = useTranslation("onboarding");
  const { language } = useStoreSnapshot(languageState);
  return (
    <CoverScreen
      title={t("welcome.title")}
      message={t("welcome.message")}
      footer={
        <>
          <Button label={t("welcome.start")} onPress={() => router.push("/onboarding/level")} />
          <Button
            variant="text"
            size="small"
            label={t("welcome.signIn")}
            onPress={() => router.push("/onboarding/email")}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={t("welcome.language")} style={styles.languages}>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            aria-checked={value === language}
            label={label}
            isSelected={value === language}
            style={styles.language}
            onPress={() => setLanguage(value)}
          />
        ))}
      </View>
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  languages: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  language: { flexGrow: 1, minWidth: "30%" },
});
