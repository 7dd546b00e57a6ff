import { useState } from "react";
import { useSnapshot } from "valtio";

import { Countdown } from "@/startline/components/Countdown";
import { setGunTime } from "@/startline/timer/gpsTime";
import { parseSequence, SEQUENCES } from "@/startline/timer/rules";
import {
  postponeStart,
  recallStart,
  setTimerOptions,
  startTimer,
  stopTimer,
} from "@/startline/timer/store";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";
import { TextField } from "@/ui/TextField";

const CHOICES = SEQUENCES.map((minutes) => ({
  value: minutes.join("-"),
  label: minutes.join("-"),
}));
const chooseSequence = (text: string) => setTimerOptions({ sequence: parseSequence(text) });

export function TimerSheet() {
  const { sequence, rolling, sound, gunMs, hold } = useSnapshot(startTimer);
  return (
    <Sheet title="Start timer" parent="/startline" detent="full">
      <Countdown size={56} />
      <Section footer="Press Start as the flag comes down: the warning signal follows a minute later.">
        <Row icon="pause" title="Postponement" onPress={postponeStart} />
        <Row icon="retry" title="General recall" onPress={recallStart} />
      </Section>
      <Section>
        <ChoiceRow
          title="Sequence"
          options={CHOICES}
          value={sequence.join("-")}
          onChange={chooseSequence}
        />
        <Entry
          label="Custom sequence, in minutes"
          example="6-3-1-0"
          action="Use this sequence"
          apply={chooseSequence}
        />
      </Section>
      <Section>
        <Entry
          label="Gun at, in local time"
          example="14:05"
          action="Set the gun"
          apply={setGunTime}
        />
      </Section>
      <Section>
        <SwitchRow
          title="Rolling starts"
          subtitle="Each gun begins the sequence again"
          value={rolling}
          onChange={(on) => setTimerOptions({ rolling: on })}
        />
        <SwitchRow
          title="Sound"
          subtitle="Needed for signals with the screen locked"
          value={sound}
          onChange={(on) => setTimerOptions({ sound: on })}
        />
      </Section>
      {(gunMs !== null || hold !== null) && (
        <ConfirmButton title="Stop timer" confirmTitle="Stop" onConfirm={stopTimer} />
      )}
    </Sheet>
  );
}

interface EntryProps {
  label: string;
  example: string;
  action: string;
  apply: (text: string) => void;
}

function Entry({ label, example, action, apply }: EntryProps) {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const submit = () => {
    try {
      apply(text);
      setError(undefined);
    } catch (refusal) {
      setError((refusal as Error).message);
    }
  };
  return (
    <>
      <TextField
        label={label}
        placeholder={example}
        keyboardType="numbers-and-punctuation"
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={submit}
      />
      <Row title={action} tone="accent" onPress={submit} />
    </>
  );
}
