export { GlossaryScreen as default } from "@/forecast/components/GlossaryScreen";
