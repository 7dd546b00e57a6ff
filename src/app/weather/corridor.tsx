import { FullTier } from "@/account/components/FullTier";
import { CorridorSheet } from "@/weather/greatCircle/ask/components/CorridorSheet";

export default function CorridorRoute() {
  return (
    <FullTier feature="greatCircle">
      <CorridorSheet />
    </FullTier>
  );
}
