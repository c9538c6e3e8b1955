import { useLiveQuery } from "@/database/useLiveQuery";
import { IssueCard } from "@/logbook/components/IssueCard";
import { selectIssues } from "@/logbook/syncIssues";

export function RecordIssues({ recordId }: { recordId: string }) {
  const { data: issues = [] } = useLiveQuery(selectIssues, recordId);
  return issues.map((issue) => <IssueCard key={issue.kind} issue={issue} />);
}
