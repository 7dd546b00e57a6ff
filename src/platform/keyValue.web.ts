export { keyValue } from "@/platform/keyValue.native";
