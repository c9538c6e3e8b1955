export { AssistantScreen as default } from "@/assistant/components/AssistantScreen";
