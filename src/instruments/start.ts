import { instrumentLayout, repairLayout } from "@/instruments/layout";
import { followPhoneSensors, phoneSensors } from "@/instruments/phoneSensors";
import { watchSensor } from "@/platform/motion";
import { sinkFor } from "@/position/store";
import { persisted } from "@/settings/persisted";

export async function startInstruments(): Promise<void> {
  await Promise.all([
    persisted("instruments", instrumentLayout, repairLayout),
    persisted("phoneSensors", phoneSensors),
  ]);
  followPhoneSensors(watchSensor, sinkFor("internal"));
}
