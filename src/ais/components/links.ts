import type { Href } from "expo-router";

export const targetLink = (mmsi: string): Href => ({ pathname: "/ais/target", params: { mmsi } });
