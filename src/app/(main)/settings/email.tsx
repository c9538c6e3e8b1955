export { AddEmailScreen as default } from "@/account/components/AddEmailScreen";
