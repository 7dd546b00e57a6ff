import { z } from "zod";
import { endpoint } from "@/api/endpoint";

export const getHealth = endpoint({
  method: "get",
  path: "/health",
  summary: "Whether the server and its database answer",
  access: "anyone",
  reply: z.object({ status: z.literal("ok"), mode: z.enum(["local", "production"]) }),
});
