import { countPixels } from "@tests/support/chart";

/** White and blue both need the blue channel, which red and amber leave nearly dark. */
const MOST_BLUE = 64;
const LEAST_TARGET = 44;

/** Runs in the page. It reads all that is laid out, so also what is scrolled out of sight. */
function faultsInLayout([mostBlue, leastTarget]) {
  const roles = ["button", "link", "radio", "checkbox", "switch", "slider", "tab", "menuitem"];
  const controls = ["a, button, input, textarea, select, [tabindex='0']"]
    .concat(roles.map((role) => `[role=${role}]`))
    .join();
  const faults = [];
  for (const element of document.querySelectorAll("body *")) {
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const name = (element.getAttribute("aria-label") ?? element.textContent).slice(0, 40);
    const style = getComputedStyle(element);
    const paints = [style.backgroundColor];
    if ([...element.childNodes].some((node) => node instanceof Text)) paints.push(style.color);
    if (parseFloat(style.borderTopWidth) > 0) paints.push(style.borderTopColor);
    if (element instanceof SVGGeometryElement) paints.push(style.fill, style.stroke);
    for (const paint of paints) {
      const [, , blue = 0, alpha = 1] = paint.match(/[\d.]+/g)?.map(Number) ?? [];
      if (blue * alpha > mostBlue) faults.push(`"${name}" is painted ${paint}`);
    }

    if (!element.matches(controls)) continue;
    // An icon is a letter of a font, from the private range, so it does not pass for a word.
    if (!/[\p{L}\p{N}]/u.test(name)) faults.push(`no label: ${element.outerHTML.slice(0, 120)}`);
    const box = element.getBoundingClientRect();
    const [width, height] = [box.width, box.height].map(Math.round);
    if (Math.min(width, height) < leastTarget) faults.push(`"${name}" is ${width} × ${height}`);
  }
  return faults;
}

/** What breaks LOOK.md on a night screen: white or blue, an unnamed control, or a small target. */
export async function nightScreenFaults(app): Promise<string[]> {
  const faults = await app.page.evaluate(faultsInLayout, [MOST_BLUE, LEAST_TARGET]);
  const bright = await countPixels(app, (_red, _green, blue) => blue > MOST_BLUE);
  return [...new Set(faults), ...(bright > 0 ? [`${bright} white or blue pixels`] : [])];
}
