export { ThemeScreen as default } from "@/settings/components/ThemeScreen";
