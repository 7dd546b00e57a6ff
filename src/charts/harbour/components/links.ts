import { router } from "expo-router";

export const openHarbour = (id: string) =>
  router.push({ pathname: "/charts/harbours/chart", params: { id } });

export const openStorage = () => router.push("/charts/harbours/aboard");
