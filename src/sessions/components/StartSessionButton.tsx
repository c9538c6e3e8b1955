import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { useSessionStart } from "@/sessions/hooks/useSessionStart";
import { Button } from "@/ui/Button";

type Props = Pick<ComponentProps<typeof Button>, "variant" | "style">;

/** While a session is running, the button opens that one. */
export function StartSessionButton(props: Props) {
  const { t } = useTranslation("sessions");
  const start = useSessionStart();
  return (
    <Button
      icon="play"
      label={t("start")}
      isLoading={start.isPending}
      onPress={() => start.mutate()}
      {...props}
    />
  );
}
