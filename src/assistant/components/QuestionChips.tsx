import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHomeArea, useIsPro } from "@/account/accountState";
import type { Answer } from "@/api/generated";
import { listFollowUps } from "@/assistant/followUps";
import { useFreeUsage } from "@/assistant/hooks/useFreeUsage";
import { isLure, rankTargetSpecies } from "@/coach/profiles";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SPACING } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";

interface Props {
  onAsk: (question: string) => void;
}

function QuestionChips({ questions, onAsk }: Props & { questions: string[] }) {
  return (
    <View style={styles.chips}>
      {questions.map((question) => (
        <Chip key={question} label={question} isMultiline onPress={() => onAsk(question)} />
      ))}
    </View>
  );
}

export function ExampleQuestions({ onAsk }: Props) {
  const { t } = useTranslation("assistant");
  const { getSpeciesName } = useCatalogueNames();
  const month = new Date(useCurrentTime()).getMonth() + 1;
  const species = rankTargetSpecies({ regionCode: useHomeArea().regionCode, month }).at(0);
  const questions = [
    t(useIsPro() ? "examples.weekend" : "examples.open"),
    ...(species ? [t("examples.species", { name: getSpeciesName(species.id) })] : []),
    t("examples.sheltered"),
  ];
  return <QuestionChips questions={questions} onAsk={onAsk} />;
}

export function FollowUpQuestions({ answer, onAsk }: Props & { answer: Answer }) {
  const { t } = useTranslation("assistant");
  const usage = useFreeUsage();
  // Each follow-up would only be refused.
  if (usage?.isExhausted) return null;
  const followUps = listFollowUps(answer, isLure(answer.card?.technique.bait ?? ""));
  return (
    <QuestionChips questions={followUps.map((name) => t(`followUps.${name}`))} onAsk={onAsk} />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, paddingBottom: SPACING.sm },
});
