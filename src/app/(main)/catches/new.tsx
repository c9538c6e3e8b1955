export { NewCatchScreen as default } from "@/catches/components/NewCatchScreen";
