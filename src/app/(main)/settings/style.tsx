export { FishingStyleScreen as default } from "@/settings/components/FishingStyleScreen";
