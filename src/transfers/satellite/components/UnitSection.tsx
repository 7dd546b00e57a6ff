import { useState } from "react";
import { useSnapshot } from "valtio";

import { messageOf } from "@/bytes/errors";
import { hangUpUnit, unitAsSet } from "@/transfers/satellite/call";
import { PHASE_WORDS } from "@/transfers/satellite/components/SatelliteNotice";
import {
  addressProblem,
  serverIpProblem,
  type UnitSettings,
} from "@/transfers/satellite/iridiumGo";
import { satelliteCall, satelliteLink, unitSecret } from "@/transfers/satellite/store";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { TextField } from "@/ui/TextField";

const FOOTER =
  "The call is opened to that server alone. Its operator can give you the address. " +
  "Dialling has not been tried on a real unit, so try it before you leave.";

export function UnitSection() {
  const unit = useSnapshot(satelliteLink, { sync: true });
  const { password } = useSnapshot(unitSecret, { sync: true });
  const { phase } = useSnapshot(satelliteCall);
  const [report, setReport] = useState<string>();
  const unusable = !!addressProblem(unit.unitAddress);
  const field = (name: Exclude<keyof UnitSettings, "password">) => ({
    value: unit[name],
    onChange: (text: string) => void (satelliteLink[name] = text),
    autoCapitalize: "none" as const,
    autoCorrect: false,
  });
  const check = () => {
    setReport("Asking…");
    unitAsSet()
      .status()
      .then((status) => `The unit answers: ${PHASE_WORDS[status]}.`)
      .then(setReport, (error) => setReport(messageOf(error)));
  };
  return (
    <Section title="Iridium GO!" footer={FOOTER}>
      <TextField
        label="Unit's address"
        keyboardType="url"
        error={addressProblem(unit.unitAddress)}
        {...field("unitAddress")}
      />
      <TextField label="User name" {...field("userName")} />
      <TextField
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        value={password}
        onChange={(text) => void (unitSecret.password = text)}
      />
      <TextField
        label="Fairlead server's IP address"
        keyboardType="url"
        error={serverIpProblem(unit.serverIp)}
        {...field("serverIp")}
      />
      <Row
        title="Check the unit"
        subtitle={report ?? "Uses no airtime."}
        tone="accent"
        disabled={unusable}
        onPress={check}
      />
      <Row
        title="Hang up"
        tone="danger"
        disabled={unusable || phase !== "idle"}
        onPress={() => hangUpUnit().then(check)}
      />
    </Section>
  );
}
