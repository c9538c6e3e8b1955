export { LanguageScreen as default } from "@/settings/components/LanguageScreen";
