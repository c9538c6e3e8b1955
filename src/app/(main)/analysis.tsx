export { AnalysisScreen as default } from "@/analysis/components/AnalysisScreen";
