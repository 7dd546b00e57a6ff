import { useState } from "react";
import { messageOf } from "@/bytes/errors";
import { Button, type ButtonOptions } from "@/ui/Button";
import { Text } from "@/ui/Text";

interface TakeButtonProps extends Omit<ButtonOptions, "onPress"> {
  take: () => void | Promise<void>;
}

/** Takes a reading, and says beside itself why if it cannot. */
export function TakeButton({ take, ...button }: TakeButtonProps) {
  const [refusal, setRefusal] = useState("");
  const press = async () => {
    setRefusal("");
    try {
      await take();
    } catch (error) {
      setRefusal(messageOf(error));
    }
  };
  return (
    <>
      <Button variant="secondary" {...button} onPress={() => void press()} />
      {!!refusal && (
        <Text role="alert" variant="caption" tone="danger">
          {refusal}
        </Text>
      )}
    </>
  );
}
