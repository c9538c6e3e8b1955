export { CatchScreen as default } from "@/logbook/components/CatchScreen";
