import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { Text } from "@/ui/Text";

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a divider between them. */
export function ListSection({ title, footer, children }: Props) {
  return (
    <View style={styles.section}>
      {!!title && (
        <Text role="heading" variant="secondaryStrong" color="textMuted" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {!!footer && (
        <Text variant="caption" color="textMuted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: { gap: 0, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg },
});
