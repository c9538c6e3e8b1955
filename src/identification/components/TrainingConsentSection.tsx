import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/errors";
import { getTrainingConsent, setTrainingConsent } from "@/api/generated";
import { queryClient, useIsOnline } from "@/api/queryClient";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { SwitchRow } from "@/ui/SwitchRow";
import { showToast } from "@/ui/Toast";

const QUERY_KEY = ["trainingConsent"];

export function TrainingConsentSection() {
  const { t } = useTranslation(["identification", "common"]);
  const isOnline = useIsOnline();
  const consent = useQuery({
    ...PERSISTED_QUERY,
    queryKey: QUERY_KEY,
    queryFn: async () => (await getTrainingConsent()).data,
  });
  const update = useMutation({
    mutationFn: (isGranted: boolean) => setTrainingConsent({ body: { isGranted } }),
    onMutate: () => queryClient.cancelQueries({ queryKey: QUERY_KEY }),
    onSuccess: ({ data }) => queryClient.setQueryData(QUERY_KEY, data),
    onError: (error) => showToast(describeError(error), "danger"),
  });
  const rowProps = { icon: "camera-outline", title: t("consent.title") } as const;

  return (
    <ListSection footer={t("consent.explanation")}>
      {consent.data ? (
        <SwitchRow
          {...rowProps}
          value={update.isPending ? update.variables : consent.data.isGranted}
          disabled={update.isPending}
          onChange={update.mutate}
        />
      ) : (
        <ListRow
          {...rowProps}
          subtitle={t(
            isOnline
              ? `common:${consent.isError ? "actions.retry" : "states.loading"}`
              : "common:states.offlineTitle",
          )}
          onPress={consent.isError ? () => void consent.refetch() : undefined}
        />
      )}
    </ListSection>
  );
}
