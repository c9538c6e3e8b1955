export { HomeScreen as default } from "@/forecast/components/HomeScreen";
