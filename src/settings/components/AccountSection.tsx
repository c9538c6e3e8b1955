import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { setOfflineAccess, useUser } from "@/account/accountState";
import { tokenState } from "@/api/tokens";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

function EmailRow() {
  const { t } = useTranslation(["settings", "account"]);
  const { email } = useUser();
  const { hasTokens } = useStoreSnapshot(tokenState);
  if (!hasTokens) {
    return (
      <ListRow
        icon="login"
        title={t("account:email.signInTitle")}
        subtitle={t("account:expired.title")}
        onPress={() => setOfflineAccess(false)}
      />
    );
  }
  if (email) return <ListRow icon="email-outline" title={t("account.email")} subtitle={email} />;
  return (
    <ListRow
      icon="email-plus-outline"
      title={t("account:email.addTitle")}
      subtitle={t("account.addEmailHint")}
      onPress={() => router.push("/settings/email")}
    />
  );
}

export function AccountSection() {
  const { t } = useTranslation("settings");
  const { displayName } = useUser();
  return (
    <ListSection title={t("account.title")}>
      <ListRow
        icon="account-outline"
        title={t("account.displayName")}
        value={displayName || t("account.notSet")}
        onPress={() => router.push("/settings/name")}
      />
      <EmailRow />
    </ListSection>
  );
}
