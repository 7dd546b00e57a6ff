import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useSnapshot } from "valtio";
import { signInState } from "@/account/store";
import { anchorWatch } from "@/anchor/store";
import { isStarting, startTimer } from "@/startline/timer/store";

/** Opens the account sheet, once, when the server refuses the token. It waits for an alarm or a start to end. */
export function SignInPrompt() {
  const { lapsed } = useSnapshot(signInState);
  const starting = isStarting(useSnapshot(startTimer));
  const mustWait = useSnapshot(anchorWatch).state === "alarming" || starting;
  const prompted = useRef(false);
  useEffect(() => {
    if (!lapsed) prompted.current = false;
    if (!lapsed || mustWait || prompted.current) return;
    prompted.current = true;
    router.navigate("/account");
  }, [lapsed, mustWait]);
  return null;
}
