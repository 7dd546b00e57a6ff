import type { Siren } from "@/platform/boatTypes";
import { phoneSiren } from "@/platform/phoneSiren";

export const siren: Siren = phoneSiren;
