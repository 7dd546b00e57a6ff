import { FullTier } from "@/account/components/FullTier";
import { PassageSheet } from "@/weather/greatCircle/passage/components/PassageSheet";

export default function PassageRoute() {
  return (
    <FullTier feature="greatCircle">
      <PassageSheet />
    </FullTier>
  );
}
