import { CODE_MINUTES } from "@/server/accounts/codes";
import { SECOND_MS } from "@/units/measures";

export type MailCode = (email: string, code: string) => Promise<void>;

const PATIENCE_MS = 15 * SECOND_MS;

export function codeMailer(url: string, from: string): MailCode {
  return async (address, code) => {
    const { createTransport } = await import("nodemailer");
    const transport = createTransport({
      url,
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    });
    await transport.sendMail({
      from,
      to: { name: "", address },
      subject: "Your Fairlead sign-in code",
      text: [
        `Your code is ${code}`,
        `Type it on Fairlead's sign-in page within ${CODE_MINUTES} minutes.`,
        "If you did not ask for it, ignore this mail and give the code to nobody.",
      ].join("\n\n"),
    });
  };
}
