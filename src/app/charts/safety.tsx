export { SafetyDepthSheet as default } from "@/charts/components/SafetyDepthSheet";
