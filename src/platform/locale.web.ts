export { deviceLocale } from "@/platform/locale.native";
