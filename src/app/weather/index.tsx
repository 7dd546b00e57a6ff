export { WeatherFilesSheet as default } from "@/weather/components/WeatherFilesSheet";
