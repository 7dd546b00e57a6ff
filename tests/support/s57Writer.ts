export * from "@/charts/s57/write";
