export { DownloadSheet as default } from "@/weather/download/components/DownloadSheet";
