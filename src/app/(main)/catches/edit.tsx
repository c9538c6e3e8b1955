export { EditCatchScreen as default } from "@/catches/components/EditCatchScreen";
