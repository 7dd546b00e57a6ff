import { html, raw } from "hono/html";
import { CODE_DIGITS, CODE_MINUTES } from "@/server/accounts/codes";
import { PALETTES } from "@/ui/palettes";
import { THEME_NAMES, type ThemeName } from "@/ui/themeName";

type Markup = ReturnType<typeof html>;

export interface PageState {
  /** The app's theme, so that signing in at night does not dazzle. */
  theme?: unknown;
  email?: string;
  error?: string;
}

function paint(name: ThemeName): string {
  const colors = Object.entries(PALETTES[name]).map(([role, color]) => `--${role}:${color}`);
  return `:root{color-scheme:${name === "day" ? "light" : "dark"};${colors.join(";")}}`;
}

const STYLE = `
*{box-sizing:border-box}
body{font:17px/1.4 system-ui,sans-serif;max-width:26em;margin:0 auto;padding:32px 20px;
background:var(--surface);color:var(--text);overflow-wrap:anywhere}
h1{font-size:26px;margin:0 0 8px}
p{color:var(--secondary)}
strong{color:var(--text)}
label{display:block;font-weight:600;margin:20px 0 6px}
input,button,a{display:block;font:inherit;width:100%;min-height:50px;padding:12px;border-radius:12px}
input{background:var(--card);color:inherit;border:1px solid var(--secondary)}
button{margin-top:16px;border:0;font-weight:600;background:var(--accent);color:var(--onAccent)}
a{margin-top:8px;text-align:center;color:var(--accent)}
:is(button,a):active{opacity:.7}
:focus-visible{outline:2px solid var(--accent);outline-offset:2px}
#error{margin:8px 0 0;color:var(--danger)}`;

function page(title: string, { theme }: PageState, body: Markup): Markup {
  const name = THEME_NAMES.find((known) => known === theme);
  const colors = name
    ? paint(name)
    : `${paint("day")}@media(prefers-color-scheme:dark){${paint("dusk")}}`;
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      ${raw(`<style>${colors}${STYLE}</style>`)}
      <main>
        <h1>${title}</h1>
        ${body}
      </main>
    </html>`;
}

const fault = ({ error }: PageState) => error && html`<p id="error" role="alert">${error}</p>`;

export function emailPage(state: PageState): Markup {
  return page(
    "Sign in to Fairlead",
    state,
    html`<p>We mail you a one-time code. Your first sign-in makes your account.</p>
      <form method="post">
        <label for="email">Email address</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          aria-describedby="error"
          value="${state.email}"
          required
          autofocus
        />
        ${fault(state)}
        <button>Send code</button>
      </form>`,
  );
}

/** `shown` is the code itself, in local mode. */
export function codePage(state: PageState, shown?: string): Markup {
  const intro = shown
    ? html`This local server sends no mail. The code for <strong>${state.email}</strong> is
        <strong id="shown">${shown}</strong>.`
    : html`Type the ${CODE_DIGITS} digits sent to <strong>${state.email}</strong>. They work for
        ${CODE_MINUTES} minutes.`;
  return page(
    "Enter your code",
    state,
    html`<p>${intro}</p>
      <form method="post">
        <label for="code">Code</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          aria-describedby="error"
          required
          autofocus
        />
        ${fault(state)}
        <button>Sign in</button>
      </form>
      <a href="?">Get a new code or change the address</a>`,
  );
}

export function endedPage(state: PageState): Markup {
  return page(
    "This sign-in has ended",
    state,
    html`${fault(state)}
      <p>Close this page, and sign in again from Fairlead.</p>`,
  );
}
