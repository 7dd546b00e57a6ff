export { queryFile } from "@/platform/phoneSqlFiles";
