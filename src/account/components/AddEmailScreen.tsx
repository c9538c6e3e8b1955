import { useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmailCodeFlow } from "@/account/components/EmailCodeFlow";
import { linkEmail } from "@/account/emailLinking";
import { closeScreen } from "@/ui/navigation";
import { showToast } from "@/ui/Toast";

export function AddEmailScreen() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();

  async function submitCode(email: string, code: string) {
    if (!(await linkEmail(email, code))) return;
    showToast(t("emailAdded"));
    if (navigation.isFocused()) closeScreen();
  }

  return <EmailCodeFlow title={t("email.addTitle")} onSubmitCode={submitCode} />;
}
