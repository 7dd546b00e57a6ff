import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useSnapshot } from "valtio";
import { signInState } from "@/account/store";
import { anchorWatch } from "@/anchor/store";

/** Opens the account sheet, once, when the server refuses the token. It waits for an alarm to end. */
export function SignInPrompt() {
  const { lapsed } = useSnapshot(signInState);
  const mustWait = useSnapshot(anchorWatch).state === "alarming";
  const prompted = useRef(false);
  useEffect(() => {
    if (!lapsed) prompted.current = false;
    if (!lapsed || mustWait || prompted.current) return;
    prompted.current = true;
    router.navigate("/account");
  }, [lapsed, mustWait]);
  return null;
}
