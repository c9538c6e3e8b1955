export { LevelScreen as default } from "@/settings/components/LevelScreen";
