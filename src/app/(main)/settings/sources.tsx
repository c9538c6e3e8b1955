export { DataSourcesScreen as default } from "@/settings/components/DataSourcesScreen";
