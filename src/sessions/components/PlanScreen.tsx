import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { RecordFallback } from "@/catches/components/RecordFallback";
import { findSession } from "@/catches/queries";
import { useLiveQuery } from "@/database/useLiveQuery";
import { getServices } from "@/services/services";
import { PlanForm } from "@/sessions/components/PlanForm";
import { useDefaultMode } from "@/sessions/hooks/useDefaultMode";
import { buildPlan, type PlanParams } from "@/sessions/planDefaults";

function NewPlan({ params }: { params: PlanParams }) {
  const mode = useDefaultMode();
  const [values] = useState(() => buildPlan(params, mode, getServices().clock.getTime()));
  return <PlanForm initialValues={values} />;
}

function StoredPlan({ id }: { id: string }) {
  const query = useLiveQuery(findSession, id);
  const plan = query.data;
  if (!plan?.plannedStart || !plan.plannedEnd) return <RecordFallback query={query} />;
  const { plannedStart, plannedEnd } = plan;
  return <PlanForm id={id} initialValues={{ ...plan, plannedStart, plannedEnd }} />;
}

export function PlanScreen() {
  const params = useLocalSearchParams<PlanParams>();
  return params.id ? <StoredPlan id={params.id} /> : <NewPlan params={params} />;
}
