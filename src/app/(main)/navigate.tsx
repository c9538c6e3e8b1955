export { NavigateScreen as default } from "@/guidance/components/NavigateScreen";
