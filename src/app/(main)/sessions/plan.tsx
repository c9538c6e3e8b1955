export { PlanScreen as default } from "@/sessions/components/PlanScreen";
