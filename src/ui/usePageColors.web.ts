import { useEffect } from "react";
import { useAppearance } from "@/ui/useAppearance";

/** Themes what a browser draws by itself, which would be white and blue at night. */
export function usePageColors(): void {
  const { colors } = useAppearance();
  useEffect(() => {
    const sheet = document.createElement("style");
    sheet.textContent = `
      html { background: ${colors.surface}; scrollbar-color: ${colors.separator} ${colors.surface} }
      :focus-visible { outline: 2px solid ${colors.accent}; outline-offset: -2px }
      input:focus-visible, textarea:focus-visible { outline: none }
      ::selection { background: ${colors.accent}; color: ${colors.onAccent} }`;
    document.head.append(sheet);
    return () => sheet.remove();
  }, [colors]);
}
