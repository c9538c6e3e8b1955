export { RegulationsScreen as default } from "@/regulations/components/RegulationsScreen";
