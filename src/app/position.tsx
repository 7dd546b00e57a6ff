export { SourceSheet as default } from "@/position/sources/components/SourceSheet";
