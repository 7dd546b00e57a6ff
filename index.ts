import "@/home/background";
import "expo-router/entry";
