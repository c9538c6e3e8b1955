import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AnswerView } from "@/assistant/components/AnswerView";
import { AssistantIllustration } from "@/assistant/components/AssistantIllustration";
import { QuestionBubble } from "@/assistant/components/QuestionBubble";
import { ExampleQuestions, FollowUpQuestions } from "@/assistant/components/QuestionChips";
import { QuestionFailure } from "@/assistant/components/QuestionFailure";
import type { Exchange } from "@/assistant/conversation";
import { SPACING } from "@/theme/metrics";
import { EmptyState } from "@/ui/EmptyState";
import { Skeleton } from "@/ui/Skeleton";

interface Props {
  exchanges: Exchange[];
  /** A question that is waiting for its answer, or that failed with `error`. */
  openQuestion: string | undefined;
  error: Error | null;
  onAsk: (question: string) => void;
}

export function Conversation({ exchanges, openQuestion, error, onAsk }: Props) {
  const { t } = useTranslation("assistant");
  const scrollView = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [latestOffset, setLatestOffset] = useState(0);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: latestOffset, animated: false });
  }, [latestOffset, viewportHeight, exchanges]);

  if (exchanges.length === 0 && !openQuestion) {
    return (
      <ScrollView
        key="empty"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <EmptyState
          picture={<AssistantIllustration />}
          title={t("empty.title")}
          message={t("empty.message")}
        />
        <ExampleQuestions onAsk={onAsk} />
      </ScrollView>
    );
  }

  const latest = openQuestion ? undefined : exchanges.at(-1);
  return (
    <ScrollView
      ref={scrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      {exchanges
        .filter((exchange) => exchange !== latest)
        .map(({ id, question, answer }) => (
          <View key={id} style={styles.exchange}>
            <QuestionBubble text={question} />
            <AnswerView answer={answer} />
          </View>
        ))}
      {/* It fills the viewport, so that the latest question can scroll to the top. */}
      <View
        key={latest?.id ?? exchanges.length}
        style={[styles.exchange, { minHeight: viewportHeight }]}
        onLayout={({ nativeEvent }) => setLatestOffset(nativeEvent.layout.y)}
      >
        <QuestionBubble text={openQuestion ?? latest?.question ?? ""} />
        {openQuestion && !error && <Skeleton heights={[280]} />}
        {openQuestion && error && (
          <QuestionFailure error={error} onRetry={() => onAsk(openQuestion)} />
        )}
        {latest && <AnswerView answer={latest.answer} />}
        {latest?.answer.card && <FollowUpQuestions answer={latest.answer} onAsk={onAsk} />}
        {latest?.answer.refusal && <ExampleQuestions onAsk={onAsk} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg },
  exchange: { gap: SPACING.md },
});
