import { useState } from "react";
import { Keyboard } from "react-native";
import { useSnapshot } from "valtio";
import { choiceFaults, needsHost, type SourceKind } from "@/position/sources/address";
import { SourceStatus, SourceTraffic } from "@/position/sources/components/SourceStatus";
import { connectSource, disconnectSource, positionSource } from "@/position/sources/store";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";

const KINDS = [
  { value: "internal", label: "Internal GPS" },
  { value: "tcp", label: "TCP" },
  { value: "udp", label: "UDP" },
  { value: "gpsd", label: "GPSD" },
] as const;

const ADVICE: Record<SourceKind, string> = {
  internal: "This device's own receiver. It needs no signal from the shore.",
  tcp: "NMEA 0183 from the boat's gateway. Join its Wi-Fi first; its manual gives the address.",
  udp: "NMEA 0183 that the boat's gateway broadcasts. Join its Wi-Fi first.",
  gpsd: "A computer on board that runs gpsd.",
};

const usualPort = (kind: SourceKind) => (kind === "gpsd" ? "2947" : "10110");

export function SourceSheet() {
  const source = useSnapshot(positionSource);
  const [kind, setKind] = useState(source.kind);
  const [host, setHost] = useState(source.host ?? "");
  const [portText, setPortText] = useState(String(source.port ?? usualPort(kind)));
  const [hasTried, setHasTried] = useState(false);

  const port = /^\s*\d+\s*$/.test(portText) ? Number(portText) : undefined;
  const faults = choiceFaults({ kind, host, port });
  const hasPort = kind !== "internal";
  const isConnected =
    source.active &&
    kind === source.kind &&
    (!hasPort || port === source.port) &&
    (!needsHost(kind) || host.trim() === source.host);

  const chooseKind = (next: SourceKind) => {
    if (portText === usualPort(kind)) setPortText(usualPort(next));
    setKind(next);
  };
  const connect = () => {
    setHasTried(true);
    if (faults.host || faults.port) return;
    Keyboard.dismiss();
    connectSource({ kind, host, port });
  };

  return (
    <Sheet title="Position source" detent="full">
      <Segments title="Source" options={KINDS} value={kind} onChange={chooseKind} />
      <Section footer={ADVICE[kind]}>
        {needsHost(kind) && (
          <TextField
            label="Host"
            value={host}
            onChange={setHost}
            error={hasTried ? faults.host : undefined}
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={connect}
          />
        )}
        {hasPort && (
          <TextField
            label="Port"
            value={portText}
            onChange={setPortText}
            error={hasTried || portText ? faults.port : undefined}
            keyboardType="number-pad"
            onSubmitEditing={connect}
          />
        )}
      </Section>
      {!isConnected && <Button title="Connect" onPress={connect} />}
      {source.active && (
        <Button title="Disconnect" variant="secondary" onPress={disconnectSource} />
      )}
      <SourceStatus />
      <SourceTraffic />
    </Sheet>
  );
}
