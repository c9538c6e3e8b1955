import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { GroupDetails } from "@/api/generated";
import { sendInvitation } from "@/groups/invites";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { useLocalAction } from "@/ui/useLocalAction";

export function InviteCard({ group }: { group: GroupDetails }) {
  const { t } = useTranslation("groups");
  const invitation = useLocalAction(sendInvitation);
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="label" color="textMuted">
          {t("invite.code")}
        </Text>
        <Text selectable testID="invite-code" variant="value" style={styles.code}>
          {group.inviteCode}
        </Text>
      </View>
      <Button
        size="small"
        icon="share-variant-outline"
        label={t("invite.send")}
        onPress={() => invitation.mutate(group)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  code: { letterSpacing: 3 },
});
