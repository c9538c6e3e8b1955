import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useIsPro, useUser } from "@/account/accountState";
import { describeError } from "@/api/errors";
import { requestAccountDeletion, requestSignOut } from "@/settings/accountDialogs";
import { useColors } from "@/theme/theme";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Notice } from "@/ui/Notice";

export function AccountRemovalSection() {
  const { t } = useTranslation("settings");
  const { email } = useUser();
  const isPro = useIsPro();
  const signOut = useMutation({ mutationFn: () => requestSignOut(email) });
  const deletion = useMutation({ mutationFn: () => requestAccountDeletion(isPro) });
  const isBusy = signOut.isPending || deletion.isPending;
  const spinner = <ActivityIndicator color={useColors().primary} />;
  return (
    <>
      {signOut.error && <Notice tone="danger" message={describeError(signOut.error)} />}
      {deletion.error && (
        <Notice
          tone="danger"
          title={t("deletion.failed")}
          message={describeError(deletion.error)}
        />
      )}
      <ListSection>
        <ListRow
          icon="logout"
          title={t("signOut.action")}
          trailing={signOut.isPending && spinner}
          disabled={isBusy}
          onPress={() => signOut.mutate()}
        />
        <ListRow
          icon="delete-outline"
          title={t("deletion.action")}
          isDestructive
          trailing={deletion.isPending && spinner}
          disabled={isBusy}
          onPress={() => deletion.mutate()}
        />
      </ListSection>
    </>
  );
}
