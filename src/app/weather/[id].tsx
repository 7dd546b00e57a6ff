export { WeatherDetailSheet as default } from "@/weather/components/WeatherDetailSheet";
