export { RecordingScreen as default } from "@/sessions/components/RecordingScreen";
